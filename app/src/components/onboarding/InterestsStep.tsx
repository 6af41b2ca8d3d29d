import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { MIN_INTEREST_COUNT } from '../../store/profileSlice'
import { BrandMark } from '../BrandMark'
import { Button } from '../Button'
import { InterestCount } from '../interests/InterestCount'
import { InterestsPicker } from '../interests/InterestsPicker'
import { useInterestsForm } from '../interests/useInterestsForm'
import { OnboardingStep } from './OnboardingStep'

interface InterestsStepProps {
  initialCategories: Category[]
  onSubmit: (categories: Category[]) => void
}

export function InterestsStep({ initialCategories, onSubmit }: InterestsStepProps) {
  const { control, formState, handleSubmit } = useInterestsForm(initialCategories)
  const submitForm = handleSubmit(({ categories }) => onSubmit(categories))
  return (
    <OnboardingStep
      illustration={<BrandMark width={140} />}
      title={strings.brand.tagline}
      message={strings.onboarding.interests.message(MIN_INTEREST_COUNT)}
      footer={
        <>
          <InterestCount control={control} />
          <Button
            label={strings.onboarding.continue}
            disabled={!formState.isValid}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <InterestsPicker control={control} />
    </OnboardingStep>
  )
}
