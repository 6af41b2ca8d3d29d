import Constants from 'expo-constants'
import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import { selectIsEditor } from '../../store/editorSessionSlice'
import { useAppSelector } from '../../store/hooks'
import { ListRow } from '../ListRow'
import { RowSection } from '../RowSection'

export function AboutSection() {
  const isEditor = useAppSelector(selectIsEditor)
  return (
    <RowSection title={strings.settings.sections.about}>
      <ListRow
        icon="library-outline"
        title={strings.sourceDirectory.title}
        onPress={() => router.navigate('/sources')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={strings.privacy.title}
        onPress={() => router.navigate('/settings/privacy')}
      />
      {isEditor && (
        <ListRow
          icon="create-outline"
          title={strings.settings.editorConsole}
          onPress={() => router.navigate('/editor')}
        />
      )}
      <ListRow
        icon="information-circle-outline"
        title={strings.settings.version}
        value={Constants.expoConfig?.version}
        onLongPress={() => router.navigate(isEditor ? '/editor' : '/editor/sign-in')}
      />
    </RowSection>
  )
}
