import { makeStyles } from '@rneui/themed'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Card } from '../Card'
import { StackHeader } from '../Header'
import { Screen } from '../Screen'
import { Skeleton, SkeletonGroup } from '../Skeleton'
import { IMAGE_HEIGHT_RATIO } from './StoryLayout'

export function StorySkeleton() {
  const styles = useStyles()
  const topInset = useSafeAreaInsets().top
  const coverHeight = useWindowDimensions().height * IMAGE_HEIGHT_RATIO
  return (
    <Screen edges={[]}>
      <View style={[styles.cover, { height: topInset + coverHeight, paddingTop: topInset }]}>
        <View style={StyleSheet.absoluteFill}>
          <Skeleton height="100%" radius={0} />
        </View>
        <StackHeader />
      </View>
      <View style={styles.content}>
        <SkeletonGroup>
          <Skeleton width="35%" height={12} />
          <Skeleton height={22} />
          <Skeleton width="70%" height={22} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="55%" />
          <Card>
            <Skeleton width="40%" height={18} />
            <Skeleton height={18} />
            <Skeleton />
            <Skeleton width="75%" />
          </Card>
          <Card>
            <Skeleton width="40%" height={12} />
            <Skeleton />
            <Skeleton width="60%" />
          </Card>
        </SkeletonGroup>
      </View>
    </Screen>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  cover: { backgroundColor: colors.cardBackground },
  content: { flex: 1, overflow: 'hidden', padding: spacing.lg },
}))
