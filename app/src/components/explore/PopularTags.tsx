import { strings } from '../../i18n/tr'
import type { TagList } from '../../lib/api/schema'
import type { Resource } from '../../store/resource'
import { ExplanationRow } from '../ExplanationRow'
import { RowList } from '../RowList'
import { SectionLabel } from '../SectionLabel'
import { TagResults } from './TagResults'

export function PopularTags({ tags }: { tags: Resource<TagList> }) {
  return (
    <>
      <SectionLabel>{strings.explore.popularTags}</SectionLabel>
      <TagResults
        tags={tags}
        emptyState={
          <RowList>
            <ExplanationRow icon="pricetags-outline" {...strings.explore.noPopularTags} />
          </RowList>
        }
      />
    </>
  )
}
