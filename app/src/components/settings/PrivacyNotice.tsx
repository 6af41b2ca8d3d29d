import { strings } from '../../i18n/tr'
import { Card } from '../Card'
import { ExplanationRow } from '../ExplanationRow'
import { IconContainer } from '../IconContainer'
import { RowSection } from '../RowSection'
import { Text } from '../Text'

export function PrivacyNotice() {
  const { privacy } = strings
  return (
    <>
      <Card>
        <IconContainer icon="shield-checkmark" size={52} />
        <Text variant="headline" role="heading">
          {privacy.heading}
        </Text>
        <Text color="textSecondary">{privacy.introduction}</Text>
      </Card>
      <RowSection title={privacy.device}>
        <ExplanationRow icon="options-outline" {...privacy.preferences} />
        <ExplanationRow icon="download-outline" {...privacy.offlineStories} />
        <ExplanationRow icon="eye-outline" {...privacy.recentStories} />
        <ExplanationRow icon="images-outline" {...privacy.webCache} />
      </RowSection>
      <RowSection title={privacy.server}>
        <ExplanationRow icon="person-outline" {...privacy.profile} />
        <ExplanationRow icon="bookmark-outline" {...privacy.savedStories} />
        <ExplanationRow icon="book-outline" {...privacy.views} />
        <ExplanationRow icon="stats-chart-outline" {...privacy.analytics} />
        <ExplanationRow icon="speedometer-outline" {...privacy.counters} />
      </RowSection>
      <RowSection title={privacy.thirdParties}>
        <ExplanationRow icon="globe-outline" {...privacy.outlets} />
        <ExplanationRow icon="notifications-outline" {...privacy.pushProviders} />
      </RowSection>
      <RowSection title={privacy.deletion}>
        <ExplanationRow icon="trash-outline" {...privacy.reset} />
      </RowSection>
    </>
  )
}
