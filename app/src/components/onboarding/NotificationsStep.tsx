import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { useIsCompactHeight } from '../../lib/useIsCompactHeight'
import { useAppDispatch } from '../../store/hooks'
import { enableNotifications } from '../../store/profileThunks'
import { Button } from '../Button'
import { IconContainer } from '../IconContainer'
import { ListRow } from '../ListRow'
import { NotificationPreview } from '../NotificationPreview'
import { RowList } from '../RowList'
import { OnboardingStep } from './OnboardingStep'

const stepStrings = strings.onboarding.notifications

export function NotificationsStep({ onComplete }: { onComplete: () => void }) {
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const isCompact = useIsCompactHeight()

  function allowNotifications(): void {
    void dispatch(enableNotifications())
    onComplete()
  }

  return (
    <OnboardingStep
      illustration={<IconContainer icon="notifications" size={92} />}
      title={stepStrings.title}
      message={stepStrings.message}
      footer={
        <>
          <Button label={stepStrings.allow} onPress={allowNotifications} />
          <Button label={stepStrings.skip} variant="text" onPress={onComplete} />
        </>
      }
    >
      <RowList>
        {!isCompact && (
          <View style={styles.preview}>
            <NotificationPreview message={stepStrings.exampleMessage} />
          </View>
        )}
        <ListRow icon="flash-outline" title={stepStrings.dailyLimit} />
        <ListRow icon="moon-outline" title={stepStrings.quietHours} />
      </RowList>
    </OnboardingStep>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ preview: { padding: spacing.md } }))
