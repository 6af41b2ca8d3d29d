import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { Button } from '../Button'
import { Card } from '../Card'
import { LeaningBadge } from '../LeaningBadge'
import { LeaningBar } from '../LeaningBar'
import { LeaningDisclaimer } from '../LeaningDisclaimer'
import { SectionLabel } from '../SectionLabel'
import { Text } from '../Text'
import { OnboardingStep } from './OnboardingStep'

const stepStrings = strings.onboarding.leanings

const EXAMPLE_COUNTS = { leftCount: 3, centreCount: 4, rightCount: 3 }
const EXAMPLE_ARTICLES = [
  { leaning: -1, title: stepStrings.exampleTitles.left },
  { leaning: 0, title: stepStrings.exampleTitles.centre },
  { leaning: 1, title: stepStrings.exampleTitles.right },
]

export function LeaningsStep({ onContinue }: { onContinue: () => void }) {
  const styles = useStyles()
  return (
    <OnboardingStep
      title={stepStrings.title}
      message={stepStrings.message}
      footer={<Button label={strings.onboarding.continue} onPress={onContinue} />}
    >
      <Card padded={false}>
        <View style={styles.story}>
          <View style={styles.heading}>
            <SectionLabel color="primary" spaced={false}>
              {stepStrings.exampleLabel}
            </SectionLabel>
            <Text variant="cardTitle">{stepStrings.exampleHeadline}</Text>
          </View>
          <LeaningBar counts={EXAMPLE_COUNTS} size="large" />
          <LeaningDisclaimer />
        </View>
        {EXAMPLE_ARTICLES.map(({ leaning, title }) => (
          <View key={leaning} accessible style={styles.article}>
            <View style={styles.badge}>
              <LeaningBadge leaning={leaning} />
            </View>
            <Text variant="rowTitle" style={styles.title}>
              {title}
            </Text>
          </View>
        ))}
      </Card>
    </OnboardingStep>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  story: { gap: spacing.md, padding: spacing.lg },
  heading: { gap: spacing.xs },
  article: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  badge: { minWidth: 64, alignItems: 'flex-start' },
  title: { flex: 1 },
}))
