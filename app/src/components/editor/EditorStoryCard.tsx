import { makeStyles } from '@rneui/themed'
import { router } from 'expo-router'
import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { StoryCard as Story } from '../../lib/api/schema'
import { openStory } from '../../lib/navigation'
import { Chip } from '../Chip'
import type { IconName } from '../Icon'
import { IconButton } from '../IconButton'
import { StoryCard } from '../StoryCard'
import { Text } from '../Text'

// On a narrower screen, the three chips fit one row only without their icons.
const MIN_CHIP_ICON_LAYOUT_WIDTH = 360

const texts = strings.editorStories

interface EditorStoryCardProps {
  story: Story
  onMarkImportant: (story: Story) => void
}

export const EditorStoryCard = memo(function EditorStoryCard({
  story,
  onMarkImportant,
}: EditorStoryCardProps) {
  const styles = useStyles()
  const hasChipIcons = useWindowDimensions().width >= MIN_CHIP_ICON_LAYOUT_WIDTH

  function openAction(action: 'edit' | 'merge' | 'split') {
    router.navigate({
      pathname: `/editor/stories/[storyId]/${action}`,
      params: { storyId: story.id },
    })
  }

  function getChipProps(label: string, icon: IconName) {
    const accessibilityLabel = texts.actionLabel(label, story.headline)
    return { label, accessibilityLabel, icon: hasChipIcons ? icon : undefined }
  }

  return (
    <StoryCard
      story={story}
      onPress={() => openStory(story.id)}
      actionButton={
        <IconButton
          icon="create-outline"
          label={texts.actionLabel(texts.edit, story.headline)}
          variant="plain"
          color="primary"
          onPress={() => openAction('edit')}
        />
      }
      footer={
        <>
          {story.sourceCount === 1 && (
            <Text variant="caption" color="warning" style={styles.note}>
              {texts.singleSource}
            </Text>
          )}
          <View style={styles.chips}>
            <Chip
              {...getChipProps(texts.merge, 'git-merge-outline')}
              onPress={() => openAction('merge')}
            />
            <Chip
              {...getChipProps(texts.split, 'git-branch-outline')}
              disabled={story.articleCount === 1}
              onPress={() => openAction('split')}
            />
            <Chip
              {...getChipProps(texts.markImportant, 'flash-outline')}
              onPress={() => onMarkImportant(story)}
            />
          </View>
        </>
      }
    />
  )
})

const useStyles = makeStyles(({ spacing }) => ({
  note: { marginBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}))
