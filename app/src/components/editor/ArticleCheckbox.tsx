import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import type { Article } from '../../lib/api/schema'
import { formatShortRelativeTime } from '../../lib/time'
import { useNow } from '../../lib/useNow'
import { LeaningBadge } from '../LeaningBadge'
import { Text } from '../Text'
import { SelectableRow } from './SelectableRow'

interface ArticleCheckboxProps {
  article: Article
  selected: boolean
  onPress: () => void
}

export function ArticleCheckbox({ article, ...props }: ArticleCheckboxProps) {
  const styles = useStyles()
  const now = useNow()
  const { source, title, summary, publishedAt } = article
  return (
    <SelectableRow role="checkbox" label={`${title}, ${source.name}`} {...props}>
      <View style={styles.header}>
        <LeaningBadge leaning={source.leaning} />
        <Text variant="captionStrong" color="textSecondary" style={styles.sourceName}>
          {source.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatShortRelativeTime(publishedAt, now)}
        </Text>
      </View>
      <Text variant="rowTitle">{title}</Text>
      {summary ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
    </SelectableRow>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  sourceName: { flexGrow: 1, flexShrink: 1 },
}))
