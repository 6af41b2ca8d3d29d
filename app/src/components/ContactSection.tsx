import { Linking } from 'react-native'
import { strings } from '../i18n/tr'
import { useServices } from '../lib/services/ServicesContext'
import { Button } from './Button'
import { Card } from './Card'
import { SectionLabel } from './SectionLabel'
import { useSnackbar } from './Snackbar'
import { Text } from './Text'

export function ContactSection({ prompt }: { prompt: string }) {
  const { contactEmail } = useServices()
  const showSnackbar = useSnackbar()

  function composeEmail() {
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showSnackbar({ message: strings.contact.noEmailApp }),
    )
  }

  return (
    <>
      <SectionLabel>{strings.contact.title}</SectionLabel>
      <Card>
        <Text color="textSecondary">{prompt}</Text>
        <Text variant="cardTitle" selectable>
          {contactEmail}
        </Text>
        <Button label={strings.contact.sendEmail} icon="mail-outline" onPress={composeEmail} />
      </Card>
    </>
  )
}
