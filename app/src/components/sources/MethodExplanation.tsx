import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { ContactSection } from '../ContactSection'
import { ExplanationRow } from '../ExplanationRow'
import { RowSection } from '../RowSection'
import { useContentStyle } from '../Screen'

export function MethodExplanation() {
  const { method } = strings
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <RowSection title={method.ratings}>
        <ExplanationRow icon="swap-horizontal-outline" {...method.scale} />
        <ExplanationRow icon="sparkles-outline" {...method.origin} />
        <ExplanationRow icon="compass-outline" {...method.limits} />
      </RowSection>
      <RowSection title={method.grouping}>
        <ExplanationRow icon="git-merge-outline" {...method.matching} />
        <ExplanationRow icon="text-outline" {...method.headline} />
        <ExplanationRow icon="stats-chart-outline" {...method.counting} />
        <ExplanationRow icon="construct-outline" {...method.mistakes} />
      </RowSection>
      <ContactSection prompt={method.contactPrompt} />
    </ScrollView>
  )
}
