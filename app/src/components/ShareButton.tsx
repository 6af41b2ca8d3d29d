import { Platform } from 'react-native'
import { strings } from '../i18n/tr'
import { useServices } from '../lib/services/ServicesContext'
import type { SharedLink } from '../lib/services/types'
import { trackEvent } from '../store/analytics'
import { useAppDispatch } from '../store/hooks'
import { IconButton } from './IconButton'
import { useSnackbar } from './Snackbar'

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'

export function ShareButton({ title, url }: SharedLink) {
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const { shareLink } = useServices()

  function openShareSheet() {
    dispatch(trackEvent('story_shared'))
    shareLink({ title, url }).catch(() => showSnackbar({ message: strings.story.shareFailed }))
  }

  return <IconButton icon={SHARE_ICON} label={strings.actions.share} onPress={openShareSheet} />
}
