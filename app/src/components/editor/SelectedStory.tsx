import { makeStyles } from '@rneui/themed'
import type { StoryCard } from '../../lib/api/schema'
import { Card } from '../Card'
import { StoryMetadata } from '../StoryMetadata'
import { Text } from '../Text'

/** The story that a merge or a split starts from, with what to do next. */
export function SelectedStory({ story, instruction }: { story: StoryCard; instruction: string }) {
  const styles = useStyles()
  return (
    <Card style={styles.card}>
      <StoryMetadata story={story} />
      <Text variant="cardTitle">{story.headline}</Text>
      <Text variant="caption" color="textSecondary">
        {instruction}
      </Text>
    </Card>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 6, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}))
