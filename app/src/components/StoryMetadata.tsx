import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import type { StoryCard } from '../lib/api/schema'
import { formatRelativeTime } from '../lib/time'
import { useNow } from '../lib/useNow'
import { Icon } from './Icon'
import { Text } from './Text'

interface StoryMetadataProps {
  story: Pick<StoryCard, 'category' | 'firstSeenAt' | 'important'>
}

/** The line above a headline: important mark, category and time since the first report. */
export function StoryMetadata({ story }: StoryMetadataProps) {
  const styles = useStyles()
  const now = useNow()
  return (
    <View style={styles.row}>
      {story.important && (
        <View style={styles.importantMark}>
          <Icon name="flash" size={11} color="primary" />
          <Text variant="badge" color="primary">
            {strings.storyCard.important}
          </Text>
        </View>
      )}
      <Text variant="sectionLabel" color="primary">
        {strings.categories[story.category].toLocaleUpperCase('tr')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatRelativeTime(story.firstSeenAt, now)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  importantMark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}))
