import { randomUUID } from 'expo-crypto'
import type { AnalyticsEvent, AnalyticsEventName } from '../lib/api/schema'
import { articleViewed, storyViewed } from './historySlice'
import { installIdGenerated, onboardingCompleted, tagFollowed } from './profileSlice'
import { storySaved } from './savedSlice'
import { appLaunched } from './sharedActions'
import type { AppThunk, StartListening } from './types'

const EVENT_NAMES_BY_ACTION_TYPE: Record<string, AnalyticsEventName> = {
  [appLaunched.type]: 'app_opened',
  [onboardingCompleted.type]: 'onboarding_completed',
  [storyViewed.type]: 'story_opened',
  [articleViewed.type]: 'article_opened',
  [storySaved.type]: 'story_saved',
  [tagFollowed.type]: 'tag_followed',
}

/** Sends the event with the install id and no token. A failed event is dropped. */
export function trackEvent(name: AnalyticsEventName): AppThunk {
  return (dispatch, getState, { apiClient }) => {
    const { isOnboarded, settings, installId } = getState().profile
    if (!isOnboarded || settings.analyticsOptOut) return
    const data: AnalyticsEvent = { name, installId: installId ?? randomUUID() }
    if (installId === null) dispatch(installIdGenerated(data.installId))
    apiClient.sendRequest({ method: 'POST', url: '/analytics', data }).catch(() => undefined)
  }
}

export function startAnalyticsListeners(startListening: StartListening): void {
  for (const [type, eventName] of Object.entries(EVENT_NAMES_BY_ACTION_TYPE)) {
    startListening({ type, effect: (_action, { dispatch }) => dispatch(trackEvent(eventName)) })
  }
}
