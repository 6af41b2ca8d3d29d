import { common } from './sections/common'
import { editor } from './sections/editor'
import { feed } from './sections/feed'
import { settings } from './sections/settings'
import { story } from './sections/story'

/** Every string that a user sees, nested by screen. */
export const strings = { ...common, ...feed, ...story, ...settings, ...editor }
