import { makeStyles } from '@rneui/themed'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { Text } from '../Text'

const NO_BREAK_SPACE = '\u00A0'

export function StorySummary({ story: { summary, summarySourceName } }: { story: StoryCard }) {
  const styles = useStyles()
  if (!summary) return null
  return (
    <Text color="textSecondary" style={styles.summary}>
      {summary}{' '}
      {summarySourceName ? (
        <Text variant="captionStrong" color="textSecondary" style={styles.credit}>
          {strings.story.summaryCredit(summarySourceName).replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      ) : null}
    </Text>
  )
}

const useStyles = makeStyles(({ spacing, typography }) => ({
  summary: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  credit: { lineHeight: typography.body.lineHeight },
}))
