import type { ReactNode } from 'react'
import type { TagList } from '../../lib/api/schema'
import type { Resource } from '../../store/resource'
import { ResourceView } from '../ResourceView'
import { RowList } from '../RowList'
import { RowListSkeleton } from '../RowListSkeleton'
import { TagRow } from '../TagRow'

interface TagResultsProps {
  tags: Resource<TagList>
  emptyState: ReactNode
}

export function TagResults({ tags, emptyState }: TagResultsProps) {
  return (
    <ResourceView resource={tags} skeleton={<RowListSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <RowList>
            {items.map((tag) => (
              <TagRow key={tag.slug} tag={tag} />
            ))}
          </RowList>
        )
      }
    </ResourceView>
  )
}
