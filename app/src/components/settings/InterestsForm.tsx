import { strings } from '../../i18n/tr'
import { useCloseOnSuccess } from '../../lib/useCloseOnSuccess'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { MIN_INTEREST_COUNT, selectInterests } from '../../store/profileSlice'
import { updateSettings } from '../../store/profileThunks'
import { BrandMark } from '../BrandMark'
import { Button } from '../Button'
import { InterestCount } from '../interests/InterestCount'
import { InterestsPicker } from '../interests/InterestsPicker'
import { useInterestsForm } from '../interests/useInterestsForm'
import { OnboardingStep } from '../onboarding/OnboardingStep'
import { useSnackbar } from '../Snackbar'
import { UnsavedChangesGuard } from '../UnsavedChangesGuard'

export function InterestsForm() {
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const { control, handleSubmit, formState } = useInterestsForm(useAppSelector(selectInterests))
  const { isDirty, isValid, isSubmitSuccessful } = formState

  const saveInterests = handleSubmit(({ categories }) => {
    dispatch(updateSettings({ categories }))
    showSnackbar({ message: strings.interestSettings.saved })
  })

  useCloseOnSuccess(isSubmitSuccessful)

  return (
    <OnboardingStep
      illustration={<BrandMark width={140} />}
      title={strings.interestSettings.heading}
      message={strings.interestSettings.description(MIN_INTEREST_COUNT)}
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
      <InterestsPicker control={control} />
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </OnboardingStep>
  )
}
