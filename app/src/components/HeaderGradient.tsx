import { useTheme } from '@rneui/themed'
import { Fragment, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg'

const ELLIPSES = [
  { hue: 'teal', opacity: 0.19, cx: 20, cy: 40, rx: 210, ry: 190 },
  { hue: 'pink', opacity: 0.19, cx: 370, cy: 90, rx: 220, ry: 180 },
  { hue: 'violet', opacity: 0.15, cx: 180, cy: 170, rx: 200, ry: 130 },
] as const

export function HeaderGradient() {
  const { headerGradient } = useTheme().theme.artwork
  const id = useId()
  return (
    <View style={styles.container} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="none">
        {ELLIPSES.map(({ hue, opacity, ...geometry }) => (
          <Fragment key={hue}>
            <Defs>
              <RadialGradient id={id + hue}>
                <Stop offset={0.2} stopColor={headerGradient[hue]} stopOpacity={opacity} />
                <Stop offset={1} stopColor={headerGradient[hue]} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Ellipse {...geometry} fill={`url(#${id}${hue})`} />
          </Fragment>
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
})
