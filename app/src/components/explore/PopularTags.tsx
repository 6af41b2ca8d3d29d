import { strings } from '../../i18n/tr'
import type { TagList } from '../../lib/api/schema'
import type { Resource } from '../../store/resource'
import { ExplanationRow } from '../ExplanationRow'
import { RowList } from '../RowList'
import { SectionHeader } from '../SectionHeader'
import { TagResults } from './TagResults'

export function PopularTags({ tags }: { tags: Resource<TagList> }) {
  return (
    <>
      <SectionHeader title={strings.explore.popularTags} hint={strings.explore.followHint} />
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
