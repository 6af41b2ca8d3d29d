import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { Skeleton } from '../Skeleton'
import { SlideContainer } from './SlideContainer'

export function SlideSkeleton() {
  const styles = useStyles()
  return (
    <SlideContainer accessible role="progressbar" aria-label={strings.states.loading}>
      <View style={styles.image}>
        <Skeleton height="100%" radius={0} />
      </View>
      <View style={styles.lines}>
        <Skeleton width="40%" height={12} />
        <Skeleton height={24} />
        <Skeleton width="75%" height={24} />
        <Skeleton />
        <Skeleton width="85%" />
        <Skeleton height={6} />
        <Skeleton width="45%" />
      </View>
    </SlideContainer>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  image: { flex: 1 },
  lines: { gap: spacing.md, padding: spacing.lg },
}))
