import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { navigateToFeed } from '../../lib/navigation'
import { EmptyState } from '../EmptyState'
import { DonutChart, type DonutSegment } from './DonutChart'

const REQUIRED_OPEN_COUNT = 10

/** Shown until the server has enough article opens for an analysis. */
export function ThresholdProgress({ openCount }: { openCount: number }) {
  const styles = useStyles()
  const { title, message, progressLabel } = strings.perspective.threshold
  const segments = Array.from({ length: REQUIRED_OPEN_COUNT }, (_, index): DonutSegment => ({
    count: 1,
    color: index < openCount ? 'primary' : 'raisedBackground',
  }))
  return (
    <EmptyState
      icon={
        <View style={styles.chart}>
          <DonutChart
            segments={segments}
            centreText={`${openCount}/${REQUIRED_OPEN_COUNT}`}
            accessibilityLabel={progressLabel(openCount, REQUIRED_OPEN_COUNT)}
          />
        </View>
      }
      title={title}
      message={message(REQUIRED_OPEN_COUNT - openCount)}
      action={{ label: strings.story.browseFeed, onPress: navigateToFeed }}
    />
  )
}

const useStyles = makeStyles(({ spacing }) => ({ chart: { marginBottom: spacing.md } }))
