import { useWatch } from 'react-hook-form'
import { strings } from '../../i18n/tr'
import { MIN_INTEREST_COUNT } from '../../store/profileSlice'
import { Text } from '../Text'
import type { InterestsControl } from './useInterestsForm'

/** The caption above the submit button: how many interests are selected, or still missing. */
export function InterestCount({ control }: { control: InterestsControl }) {
  const categories = useWatch({ control, name: 'categories' })
  return (
    <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
      {formatSelection(categories.length)}
    </Text>
  )
}

function formatSelection(selectedCount: number): string {
  if (selectedCount === 0) return strings.interestsPicker.noneSelected
  return selectedCount < MIN_INTEREST_COUNT
    ? strings.interestsPicker.missingCount(MIN_INTEREST_COUNT - selectedCount)
    : strings.interestsPicker.selectedCount(selectedCount)
}
