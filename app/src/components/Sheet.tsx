import { makeStyles } from '@rneui/themed'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import Animated, { SlideInDown } from 'react-native-reanimated'
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context'
import { strings } from '../i18n/tr'
import { Text } from './Text'

// Reanimated skips layout animations when the system reduces motion.
const ENTERING_ANIMATION = SlideInDown.duration(240)

interface SheetProps {
  visible: boolean
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void
  title?: string
  children: ReactNode
  /** Stays visible below `children` while they scroll. */
  footer?: ReactNode
}

export function Sheet({ visible, onClose, title, children, footer }: SheetProps) {
  const styles = useStyles(useSafeAreaInsets())
  // A Modal would otherwise cover the story that a tapped notification opens above its screen.
  const isScreenFocused = useIsFocused()
  return (
    <Modal
      visible={visible && isScreenFocused}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={strings.actions.close}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        <Animated.View entering={ENTERING_ANIMATION} style={styles.sheet}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {title ? (
              <Text variant="headline" role="heading">
                {title}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }, insets: EdgeInsets) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // The backdrop receives the initial focus, which must not draw an outline around the screen.
  backdrop: {
    flexGrow: 1,
    minHeight: insets.top + sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingBottom: insets.bottom + spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}))
