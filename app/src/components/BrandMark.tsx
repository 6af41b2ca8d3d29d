import { useTheme } from '@rneui/themed'
import { Path, Svg } from 'react-native-svg'
import { BUCKET_COLORS, RATED_BUCKETS } from '../lib/leaning'

const BLADE_ANGLE_DEGREES = 36

/** One blade, 76 units long, rotated about the origin by `index` steps from upright. */
export function FanBlade({
  index,
  color,
  opacity,
}: {
  index: number
  color: string
  opacity?: number
}) {
  return (
    <Path
      d="M-1.4-5.5L-20.4-70.6Q-21-73-18.6-73.7A76 76 0 0 1 18.6-73.7Q21-73 20.4-70.6L1.4-5.5Q0-2.5-1.4-5.5Z"
      transform={`rotate(${index * BLADE_ANGLE_DEGREES})`}
      fill={color}
      fillOpacity={opacity}
    />
  )
}

export function BrandMark({ width }: { width: number }) {
  const { colors } = useTheme().theme
  return (
    <Svg width={width} height={(width * 76) / 122} viewBox="-61 -77 122 76" aria-hidden>
      {RATED_BUCKETS.map((bucket, index) => (
        <FanBlade key={bucket} index={index - 1} color={colors[BUCKET_COLORS[bucket].chart]} />
      ))}
    </Svg>
  )
}
