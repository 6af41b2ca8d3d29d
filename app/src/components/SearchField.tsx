import { makeStyles } from '@rneui/themed'
import { strings } from '../i18n/tr'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input } from './Input'

interface SearchFieldProps {
  /** Placeholder and accessibility label. */
  label: string
  value: string
  onChangeText: (value: string) => void
  maxLength?: number
}

export function SearchField({ label, value, onChangeText, maxLength }: SearchFieldProps) {
  const styles = useStyles()
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={strings.actions.clearSearch}
      variant="plain"
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  )
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.frame}
      leftIcon={<Icon name="search" color="textSecondary" />}
      rightIcon={value ? clearButton : undefined}
    />
  )
}

const useStyles = makeStyles(({ radii, sizes }) => ({
  frame: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
}))
