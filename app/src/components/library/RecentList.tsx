import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { selectRecentStories } from '../../store/historySlice'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { clearRecentStories } from '../../store/libraryThunks'
import { ConfirmationSheet } from '../ConfirmationSheet'
import { InlineAction } from '../InlineAction'
import { StoryListItem } from '../StoryListItem'
import { LibraryList } from './LibraryList'

export function RecentList() {
  const dispatch = useAppDispatch()
  const items = useAppSelector(selectRecentStories)
  const [isConfirming, setIsConfirming] = useState(false)
  const { recent } = strings.library

  function confirmClear() {
    setIsConfirming(false)
    dispatch(clearRecentStories())
  }

  return (
    <>
      <LibraryList
        items={items}
        renderItem={({ item }) => <StoryListItem story={item.story} />}
        emptyState={{
          icon: 'time-outline',
          title: recent.emptyTitle,
          message: recent.emptyMessage,
        }}
        headerAccessory={
          <InlineAction label={recent.clearAll} onPress={() => setIsConfirming(true)} />
        }
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={recent.clearTitle}
        message={recent.clearMessage}
        confirmLabel={recent.clearConfirm}
        destructive
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
