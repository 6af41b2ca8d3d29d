import { useScrollToTop } from 'expo-router'
import { useRef } from 'react'
import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { usePopularTags } from '../../store/resourceHooks'
import { ExplanationRow } from '../ExplanationRow'
import { RowList } from '../RowList'
import { useContentStyle } from '../Screen'
import { SectionLabel } from '../SectionLabel'
import { ThemedRefreshControl } from '../ThemedRefreshControl'
import { CategoryGrid } from './CategoryGrid'
import { TagResults } from './TagResults'

export function ExploreOverview() {
  const popularTags = usePopularTags()
  const scrollViewRef = useRef<ScrollView>(null)
  useScrollToTop(scrollViewRef)
  return (
    <ScrollView
      ref={scrollViewRef}
      testID="explore-overview"
      keyboardDismissMode="on-drag"
      refreshControl={
        <ThemedRefreshControl
          refreshing={popularTags.isRefreshing}
          onRefresh={popularTags.refresh}
        />
      }
      contentContainerStyle={useContentStyle()}
    >
      <SectionLabel>{strings.explore.categories}</SectionLabel>
      <CategoryGrid />
      <SectionLabel>{strings.explore.popularTags}</SectionLabel>
      <TagResults
        tags={popularTags}
        emptyState={
          <RowList>
            <ExplanationRow icon="pricetags-outline" {...strings.explore.noPopularTags} />
          </RowList>
        }
      />
    </ScrollView>
  )
}
