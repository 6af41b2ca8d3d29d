import { makeStyles } from '@rneui/themed'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { CATEGORIES, CATEGORY_ICONS } from '../../lib/categories'
import { Chip } from '../Chip'
import type { InterestsControl } from './useInterestsForm'

export function InterestsPicker({ control }: { control: InterestsControl }) {
  const styles = useStyles()
  const { field } = useController({ control, name: 'categories' })
  const isSelected = (category: Category) => field.value.includes(category)

  // The value keeps the display order, so that equal selections are equal arrays.
  function toggleCategory(toggledCategory: Category): void {
    field.onChange(
      CATEGORIES.filter((category) =>
        category === toggledCategory ? !isSelected(category) : isSelected(category),
      ),
    )
  }

  return (
    <View role="group" aria-label={strings.interestsPicker.label} style={styles.chips}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          size="large"
          label={strings.categories[category]}
          icon={isSelected(category) ? 'checkmark-circle' : `${CATEGORY_ICONS[category]}-outline`}
          selected={isSelected(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}))
