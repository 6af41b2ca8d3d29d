import type { ReactNode } from 'react'
import { strings } from '../../i18n/tr'
import type { TagList } from '../../lib/api/schema'
import type { Resource } from '../../store/resource'
import { ResourceView } from '../ResourceView'
import { RowList } from '../RowList'
import { RowListSkeleton } from '../RowListSkeleton'
import { TagRow } from '../TagRow'
import { Text } from '../Text'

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
          <>
            <Text variant="caption" color="textSecondary">
              {strings.explore.followHint}
            </Text>
            <RowList>
              {items.map((tag) => (
                <TagRow key={tag.slug} tag={tag} />
              ))}
            </RowList>
          </>
        )
      }
    </ResourceView>
  )
}
