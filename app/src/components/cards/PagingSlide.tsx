import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PagedList } from '../../store/pagedList'
import { EmptyState } from '../EmptyState'
import { SlideSkeleton } from './SlideSkeleton'

/** The slide after the last story: the next page is loading, has failed or does not exist. */
export function PagingSlide({ feed }: { feed: PagedList<unknown> }) {
  const styles = useStyles()
  const { hasNextPage, nextPageError } = feed
  if (hasNextPage && !nextPageError) return <SlideSkeleton />
  return (
    <View style={styles.slide}>
      {nextPageError ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={strings.cards.nextPageFailed}
          message={strings.errors[nextPageError.code]}
        />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={strings.states.endOfList}
          message={strings.cards.end.message}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ sizes }) => ({
  slide: { flex: 1, paddingTop: 3 * sizes.touchTarget },
}))
