import { makeStyles } from '@rneui/themed'
import { View, type TextProps } from 'react-native'
import { strings } from '../i18n/tr'
import type { StoryCard } from '../lib/api/schema'
import { Text } from './Text'

interface StorySummaryProps extends Pick<TextProps, 'numberOfLines' | 'maxFontSizeMultiplier'> {
  story: StoryCard
}

/** The credit has its own line, so `numberOfLines` never truncates it. */
export function StorySummary({ story, numberOfLines, ...textProps }: StorySummaryProps) {
  const styles = useStyles()
  if (!story.summary) return null
  return (
    <View style={styles.summary}>
      <Text color="textSecondary" numberOfLines={numberOfLines} {...textProps}>
        {story.summary}
      </Text>
      {story.summarySourceName ? (
        <Text variant="captionStrong" color="textSecondary" {...textProps}>
          {strings.story.summaryCredit(story.summarySourceName)}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, marginBottom: spacing.xs },
}))
