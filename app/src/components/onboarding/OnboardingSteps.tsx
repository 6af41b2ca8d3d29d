import { useState } from 'react'
import type { Category } from '../../lib/api/schema'
import { useHardwareBack } from '../../lib/useHardwareBack'
import { useAppDispatch } from '../../store/hooks'
import { completeOnboarding } from '../../store/profileThunks'
import { InterestsStep } from './InterestsStep'
import { LeaningsStep } from './LeaningsStep'
import { NotificationsStep } from './NotificationsStep'
import { OnboardingHeader } from './OnboardingHeader'

const STEP_COUNT = 3

export function OnboardingSteps() {
  const dispatch = useAppDispatch()
  const [stepNumber, setStepNumber] = useState(1)
  const [categories, setCategories] = useState<Category[]>([])
  const showPreviousStep = stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined
  useHardwareBack(showPreviousStep)

  function submitInterests(selectedCategories: Category[]): void {
    setCategories(selectedCategories)
    setStepNumber(2)
  }

  return (
    <>
      <OnboardingHeader stepNumber={stepNumber} stepCount={STEP_COUNT} onBack={showPreviousStep} />
      {stepNumber === 1 && (
        <InterestsStep initialCategories={categories} onSubmit={submitInterests} />
      )}
      {stepNumber === 2 && <LeaningsStep onContinue={() => setStepNumber(3)} />}
      {stepNumber === 3 && (
        <NotificationsStep onComplete={() => dispatch(completeOnboarding(categories))} />
      )}
    </>
  )
}
