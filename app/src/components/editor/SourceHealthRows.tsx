import { router } from 'expo-router'
import type { EditorSource } from '../../lib/api/schema'
import {
  describeSourceHealth,
  getSourceHealth,
  type SourceHealth,
} from '../../lib/editor/sourceHealth'
import { formatSourceLabel } from '../../lib/leaning'
import { useNow } from '../../lib/useNow'
import type { ColorName } from '../../theme'
import { LeaningBadge } from '../LeaningBadge'
import { ListRow } from '../ListRow'
import { RowList } from '../RowList'
import { SourceAvatar } from '../SourceAvatar'

const HEALTH_COLORS: Partial<Record<SourceHealth, ColorName>> = {
  failing: 'error',
  noRssFeed: 'warning',
}

function openSource(sourceId: string): void {
  router.navigate({ pathname: '/editor/sources/[sourceId]', params: { sourceId } })
}

export function SourceHealthRows({ sources }: { sources: EditorSource[] }) {
  const now = useNow()
  return (
    <RowList>
      {sources.map((source) => {
        const healthText = describeSourceHealth(source, now)
        return (
          <ListRow
            key={source.id}
            aria-label={`${formatSourceLabel(source)}, ${healthText}`}
            title={source.name}
            subtitle={healthText}
            subtitleColor={HEALTH_COLORS[getSourceHealth(source)]}
            leading={<SourceAvatar name={source.name} />}
            badge={<LeaningBadge leaning={source.leaning} />}
            onPress={() => openSource(source.id)}
          />
        )
      })}
    </RowList>
  )
}
