import { useScrollToTop } from 'expo-router'
import { useRef } from 'react'
import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { usePopularTags } from '../../store/resourceHooks'
import { useContentStyle } from '../Screen'
import { SectionLabel } from '../SectionLabel'
import { ThemedRefreshControl } from '../ThemedRefreshControl'
import { CategoryGrid } from './CategoryGrid'
import { PopularTags } from './PopularTags'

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
      <PopularTags tags={popularTags} />
    </ScrollView>
  )
}
