import { OnboardingSteps } from '../components/onboarding/OnboardingSteps'
import { Screen } from '../components/Screen'

export default function OnboardingScreen() {
  return (
    <Screen>
      <OnboardingSteps />
    </Screen>
  )
}
