import AsyncStorage from '@react-native-async-storage/async-storage'
import { useTheme } from '@rneui/themed'
import type {
  ArticleViewProps,
  Services,
  SharedLink,
  TimePickerProps,
} from '@yelpaze/app/src/lib/services/types'
import { showNotification } from './NotificationOverlay'

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/

function ArticleView({ url, onProgress }: ArticleViewProps) {
  return (
    <iframe
      src={url}
      title="Haber"
      sandbox="allow-scripts allow-same-origin"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0 }}
    />
  )
}

/** A text input, because a time input shows AM and PM in an English browser. */
function TimePicker({ label, value, onChange }: TimePickerProps) {
  const { colors, radii, sizes, spacing, typography } = useTheme().theme
  return (
    <input
      size={5}
      maxLength={5}
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => {
        if (TIME_PATTERN.test(target.value)) onChange(target.value)
      }}
      onBlur={({ target }) => {
        target.value = value
      }}
      style={{
        height: sizes.touchTarget,
        paddingInline: spacing.sm,
        border: 0,
        borderRadius: radii.pill,
        background: colors.primaryContainer,
        color: colors.primary,
        textAlign: 'center',
        fontFamily: typography.button.fontFamily,
        fontSize: typography.button.fontSize,
      }}
    />
  )
}

/** Shows what the phone's share sheet would receive. */
function shareLink({ title, url }: SharedLink): Promise<void> {
  showNotification({ message: `Paylaşılacak: ${title}\n${url}` })
  return Promise.resolve()
}

export const browserServices = {
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
  },
  shareLink,
  setColorScheme(colorScheme) {
    const { style } = document.documentElement
    style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme
  },
  ArticleView,
  TimePicker,
} satisfies Partial<Services>
