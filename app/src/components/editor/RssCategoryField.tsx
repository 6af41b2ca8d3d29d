import { useState } from 'react'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { CATEGORIES } from '../../lib/categories'
import { Chip } from '../Chip'
import { Sheet } from '../Sheet'
import { Text } from '../Text'
import { CategoryPicker, getCategoryLabel } from './CategoryPicker'

const texts = strings.sourceForm

interface RssCategoryFieldProps {
  value: Category | null
  onChange: (category: Category | null) => void
}

export function RssCategoryField({ value, onChange }: RssCategoryFieldProps) {
  const [isOpen, setIsOpen] = useState(false)

  function selectCategory(category: Category | null) {
    onChange(category)
    setIsOpen(false)
  }

  return (
    <>
      <Chip
        icon="pricetag-outline"
        label={texts.rssCategory(getCategoryLabel(value))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={texts.rssCategoryTitle} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{texts.rssCategoryHint}</Text>
        <CategoryPicker
          label={texts.rssCategoryTitle}
          options={[null, ...CATEGORIES]}
          value={value}
          onChange={selectCategory}
        />
      </Sheet>
    </>
  )
}
