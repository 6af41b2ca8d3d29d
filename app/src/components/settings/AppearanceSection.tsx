import { makeStyles } from '@rneui/themed'
import { strings } from '../../i18n/tr'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectThemePreference } from '../../store/profileSlice'
import { updateSettings } from '../../store/profileThunks'
import { Card } from '../Card'
import { SectionLabel } from '../SectionLabel'
import { SegmentedControl } from '../SegmentedControl'

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: strings.settings.themes[value],
}))

export function AppearanceSection() {
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const themePreference = useAppSelector(selectThemePreference)
  return (
    <>
      <SectionLabel spaced={false}>{strings.settings.sections.appearance}</SectionLabel>
      <Card style={styles.card}>
        <SegmentedControl
          role="radio"
          label={strings.settings.theme}
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(theme) => dispatch(updateSettings({ theme }))}
        />
      </Card>
    </>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ card: { padding: spacing.sm } }))
