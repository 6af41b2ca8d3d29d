import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { CATEGORY_ICONS } from '../../lib/categories'
import { Chip } from '../Chip'

interface CategoryPickerProps {
  /** Accessibility label of the group. */
  label: string
  /** A null option stands for no category. */
  options: readonly (Category | null)[]
  value: Category | null
  onChange: (category: Category | null) => void
}

export function getCategoryLabel(category: Category | null): string {
  return category ? strings.categories[category] : strings.sourceForm.noCategory
}

export function CategoryPicker({ label, options, value, onChange }: CategoryPickerProps) {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((category) => (
        <Chip
          key={getCategoryLabel(category)}
          role="radio"
          label={getCategoryLabel(category)}
          icon={category ? `${CATEGORY_ICONS[category]}-outline` : 'apps-outline'}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}))
