import { router } from 'expo-router'

/** A screen that was opened by a link may have no history, so the fallback is the feed. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function openStory(storyId: string): void {
  router.navigate({ pathname: '/story/[storyId]', params: { storyId } })
}

/** Shows the feed tab, and closes any screens that are above the tabs. */
export function navigateToFeed(): void {
  if (router.canDismiss()) router.dismissAll()
  router.navigate('/')
}
