import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { RowList } from './RowList'
import { Skeleton, SkeletonGroup } from './Skeleton'

export function RowListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles()
  return (
    <SkeletonGroup>
      <RowList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={index % 2 === 0 ? '45%' : '35%'} />
            <Skeleton width="75%" height={10} />
          </View>
        ))}
      </RowList>
    </SkeletonGroup>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ row: { gap: spacing.sm, padding: spacing.lg } }))
