import { makeStyles } from '@rneui/themed'
import { memo, useState } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { Icon } from '../Icon'
import { StoryListItem } from '../StoryListItem'
import { Text } from '../Text'
import { useSavedStory } from '../useSavedStory'

const REMOVE_THRESHOLD = 110
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: strings.saveButton.unsave }]

/** A left swipe removes the story, as do its save button and its accessibility action. */
export const SavedStoryItem = memo(function SavedStoryItem({ story }: { story: StoryCard }) {
  const styles = useStyles()
  const { removeFromSaved } = useSavedStory(story)
  const [isSwiping, setIsSwiping] = useState(false)
  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <RemoveIndicator />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeFromSaved}
      containerStyle={styles.container}
    >
      <StoryListItem
        story={story}
        isPressIgnored={isSwiping}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeFromSaved}
      />
    </Swipeable>
  )
})

function RemoveIndicator() {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="trash-outline" color="error" />
      <Text variant="rowTitle" color="error">
        {strings.library.saved.remove}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  container: { overflow: 'visible' },
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.errorContainer,
  },
}))
