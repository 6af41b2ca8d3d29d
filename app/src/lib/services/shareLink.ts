import { Share } from 'react-native'
import type { SharedLink } from './types'

export async function shareLink({ title, url }: SharedLink): Promise<void> {
  // Android ignores the `url` field, so the link is part of the message.
  await Share.share({ title, message: `${title}\n${url}` })
}
