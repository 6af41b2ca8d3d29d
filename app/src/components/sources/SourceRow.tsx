import { useState } from 'react'
import type { Source } from '../../lib/api/schema'
import { ListRow } from '../ListRow'
import { SourceAvatar } from '../SourceAvatar'
import { SourceSheet } from '../SourceSheet'

export function SourceRow({ source }: { source: Source }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <ListRow
        leading={<SourceAvatar name={source.name} />}
        title={source.name}
        subtitle={source.domain}
        onPress={() => setIsSheetVisible(true)}
      />
      <SourceSheet
        source={source}
        hasSourcesLink={false}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
