import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type Control } from 'react-hook-form'
import { z } from 'zod'
import type { Category } from '../../lib/api/schema'
import { CATEGORIES } from '../../lib/categories'
import { MIN_INTEREST_COUNT } from '../../store/profileSlice'

const interestsSchema = z.object({
  categories: z.array(z.enum(CATEGORIES)).min(MIN_INTEREST_COUNT),
})

export type InterestsControl = Control<z.infer<typeof interestsSchema>>

export function useInterestsForm(initialCategories: Category[]) {
  return useForm({
    resolver: zodResolver(interestsSchema),
    defaultValues: { categories: initialCategories },
    mode: 'onChange',
  })
}
