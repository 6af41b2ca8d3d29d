import { useTheme } from '@rneui/themed'
import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import { Defs, G, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'
import type { Category } from '../lib/api/schema'
import { CATEGORY_ICONS } from '../lib/categories'
import { FanBlade } from './BrandMark'
import { Icon } from './Icon'

const BLADE_OPACITIES = [0.05, 0.08, 0.12, 0.08, 0.05]

/** Fills its parent with the category's icon on an open fan. */
export function CategoryArtwork({ category, iconSize }: { category: Category; iconSize: number }) {
  const { artwork, colors } = useTheme().theme
  const gradientId = useId()
  const [startColor, endColor] = artwork.categoryGradients[category]
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 200 120" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={200} height={120} fill={`url(#${gradientId})`} />
        <G transform="translate(100 132) scale(1.5)">
          {BLADE_OPACITIES.map((opacity, index) => (
            <FanBlade key={index} index={index - 2} color={colors.onImage} opacity={opacity} />
          ))}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={CATEGORY_ICONS[category]} size={iconSize} color="onImage" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } })
