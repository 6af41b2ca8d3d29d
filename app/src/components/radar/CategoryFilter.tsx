import { makeStyles } from '@rneui/themed'
import { useEffect, useRef } from 'react'
import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { CATEGORIES } from '../../lib/categories'
import { Chip } from '../Chip'

interface CategoryFilterProps {
  /** Null selects all categories. */
  value: Category | null
  onChange: (category: Category | null) => void
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  const styles = useStyles()
  const scrollViewRef = useRef<ScrollView>(null)

  // The empty state can clear the filter while the first chip is scrolled out of view.
  useEffect(() => {
    if (value === null) scrollViewRef.current?.scrollTo({ x: 0, animated: false })
  }, [value])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={strings.radar.filterLabel}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category ? strings.categories[category] : strings.radar.allCategories}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}))
