import { useEffect } from 'react'
import { openStory } from '../lib/navigation'
import { useServices } from '../lib/services/ServicesContext'
import { trackEvent } from '../store/analytics'
import { useAppDispatch } from '../store/hooks'

/** Opens the story of each tapped notification, including the one that launched the app. */
export function NotificationListener() {
  const { pushGateway } = useServices()
  const dispatch = useAppDispatch()

  useEffect(
    () =>
      pushGateway.onOpen((storyId) => {
        dispatch(trackEvent('notification_opened'))
        openStory(storyId)
      }),
    [dispatch, pushGateway],
  )

  return null
}
