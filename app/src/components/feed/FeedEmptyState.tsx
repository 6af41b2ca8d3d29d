import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import { EmptyState } from '../EmptyState'

export function FeedEmptyState() {
  const { title, message, action } = strings.feed.empty
  return (
    <EmptyState
      icon="newspaper-outline"
      title={title}
      message={message}
      action={{ label: action, onPress: () => router.navigate('/settings/interests') }}
    />
  )
}
