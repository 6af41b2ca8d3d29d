import type { ComponentProps } from 'react'
import { SearchField } from '../SearchField'
import { Toolbar } from '../Toolbar'

const MAX_SEARCH_LENGTH = 200

/** Stays above a scrolling story list. */
export function StorySearchField(props: Omit<ComponentProps<typeof SearchField>, 'maxLength'>) {
  return (
    <Toolbar>
      <SearchField {...props} maxLength={MAX_SEARCH_LENGTH} />
    </Toolbar>
  )
}
