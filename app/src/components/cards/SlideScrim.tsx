import { makeStyles } from '@rneui/themed'
import { VerticalGradient } from '../VerticalGradient'

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.75 },
  { offset: 0.1, opacity: 0.45 },
  { offset: 0.2, opacity: 0.12 },
  { offset: 0.3, opacity: 0 },
  { offset: 0.68, opacity: 0 },
  { offset: 0.76, opacity: 0.15 },
  { offset: 0.92, opacity: 0.85 },
  { offset: 0.99, opacity: 1 },
]

/** Fades an image into its slide, behind the status bar and above the slide's text. */
export function SlideScrim() {
  const styles = useStyles()
  return <VerticalGradient color="cardBackground" stops={GRADIENT_STOPS} style={styles.scrim} />
}

// The extra point covers the image's last row of pixels when its height is fractional.
const useStyles = makeStyles({ scrim: { bottom: -1 } })
