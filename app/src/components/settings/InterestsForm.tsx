import { makeStyles } from '@rneui/themed'
import { useEffect } from 'react'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { navigateBack } from '../../lib/navigation'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { MIN_INTEREST_COUNT, selectInterests } from '../../store/profileSlice'
import { updateSettings } from '../../store/profileThunks'
import { Button } from '../Button'
import { FormContainer } from '../FormContainer'
import { InterestCount } from '../interests/InterestCount'
import { InterestsPicker } from '../interests/InterestsPicker'
import { useInterestsForm } from '../interests/useInterestsForm'
import { useSnackbar } from '../Snackbar'
import { Text } from '../Text'
import { UnsavedChangesGuard } from '../UnsavedChangesGuard'

export function InterestsForm() {
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const { control, handleSubmit, formState } = useInterestsForm(useAppSelector(selectInterests))
  const { isDirty, isValid, isSubmitSuccessful } = formState

  const saveInterests = handleSubmit(({ categories }) => {
    dispatch(updateSettings({ categories }))
    showSnackbar({ message: strings.interestSettings.saved })
  })

  // Navigation waits for the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack()
  }, [isSubmitSuccessful])

  return (
    <FormContainer
      footer={
        <>
          <InterestCount control={control} />
          <Button
            label={strings.actions.save}
            disabled={!isValid}
            onPress={() => void saveInterests()}
          />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Text variant="display" align="center" role="heading">
            {strings.interestSettings.heading}
          </Text>
          <Text color="textSecondary" align="center">
            {strings.interestSettings.description(MIN_INTEREST_COUNT)}
          </Text>
        </View>
        <InterestsPicker control={control} />
      </View>
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </FormContainer>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  introduction: { gap: spacing.sm },
}))
