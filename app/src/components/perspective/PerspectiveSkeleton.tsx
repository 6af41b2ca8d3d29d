import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { Card } from '../Card'
import { Skeleton, SkeletonGroup } from '../Skeleton'
import { DONUT_SIZE } from './DonutChart'

export function PerspectiveSkeleton() {
  const styles = useStyles()
  return (
    <SkeletonGroup>
      <Card style={styles.lines}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="85%" height={22} />
        <Skeleton height={10} />
        <Skeleton width="70%" height={12} />
      </Card>
      <Card style={styles.chart}>
        <Skeleton width={DONUT_SIZE} height={DONUT_SIZE} radius={DONUT_SIZE / 2} />
        <View style={[styles.legend, styles.lines]}>
          <Skeleton />
          <Skeleton />
          <Skeleton />
        </View>
      </Card>
      <Card style={styles.lines}>
        <Skeleton width="90%" />
        <Skeleton width="70%" />
        <Skeleton width="50%" />
      </Card>
    </SkeletonGroup>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  lines: { gap: spacing.xl },
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  legend: { flex: 1 },
}))
