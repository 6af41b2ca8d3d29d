import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native'
import { strings } from '../i18n/tr'
import type { StoryCard as Story } from '../lib/api/schema'
import { isLongHeadline } from '../lib/headline'
import { formatRelativeTime } from '../lib/time'
import { useNow } from '../lib/useNow'
import { Card } from './Card'
import { LeaningBar } from './LeaningBar'
import { StoryImage } from './StoryImage'
import { StoryMetadata } from './StoryMetadata'
import { Text } from './Text'
import { Touchable } from './Touchable'

export const COVER_ASPECT_RATIO = 2
// Below this width, divided by the font scale, the headline needs the thumbnail's space.
const MIN_THUMBNAIL_LAYOUT_WIDTH = 280
const RANK_COLUMN_WIDTH = 48

interface StoryCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  story: Story
  /** Omit for a static preview. */
  onPress?: () => void
  variant?: 'large' | 'compact'
  rank?: number
  read?: boolean
  /** An IconButton: `regular` on the large card's image, `plain` on the compact card. */
  actionButton?: ReactNode
  footer?: ReactNode
}

export function StoryCard({
  story,
  onPress,
  variant = 'compact',
  rank,
  read = false,
  actionButton,
  footer,
  ...accessibilityProps
}: StoryCardProps) {
  const styles = useStyles()
  const now = useNow()
  const { width, fontScale } = useWindowDimensions()
  const isLarge = variant === 'large'
  const layoutWidth = rank === undefined ? width : width - RANK_COLUMN_WIDTH
  const hasThumbnail = !isLarge && layoutWidth / fontScale >= MIN_THUMBNAIL_LAYOUT_WIDTH
  const image = { imageUrl: story.imageUrl, category: story.category }
  const Container = onPress ? Touchable : View
  const labelParts = [
    rank !== undefined && strings.storyCard.rank(rank),
    story.headline,
    story.important && strings.storyCard.important,
    strings.categories[story.category],
    formatRelativeTime(story.firstSeenAt, now),
    strings.counts.sources(story.sourceCount),
    strings.leanings.chartLabel(story),
    read && strings.storyCard.read,
  ]

  return (
    <Card padded={false}>
      <Container
        accessible
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress && (() => onPress())}
        {...accessibilityProps}
      >
        {isLarge && <StoryImage {...image} style={styles.cover} />}
        <View style={styles.body}>
          <View style={styles.row}>
            {rank !== undefined && (
              <Text variant="display" color="primary" allowFontScaling={false} style={styles.rank}>
                {rank}
              </Text>
            )}
            <View style={styles.texts}>
              <StoryMetadata story={story} />
              <Text
                variant={isLarge && !isLongHeadline(story.headline) ? 'headline' : 'cardTitle'}
                color={read ? 'textSecondary' : 'textPrimary'}
                numberOfLines={Math.ceil(5 * fontScale)}
              >
                {story.headline}
              </Text>
            </View>
            {hasThumbnail && <StoryImage {...image} iconSize={28} style={styles.thumbnail} />}
          </View>
          <View style={!isLarge && Boolean(actionButton) && styles.barBesideButton}>
            <LeaningBar counts={story} sourceCount={story.sourceCount} />
          </View>
        </View>
      </Container>
      {actionButton ? (
        <View style={isLarge ? styles.coverButton : styles.barButton}>{actionButton}</View>
      ) : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  )
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rank: { minWidth: 20 },
  texts: { flex: 1, gap: 6 },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
  coverButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  barBesideButton: { marginRight: sizes.touchTarget - spacing.md },
  barButton: {
    alignSelf: 'flex-end',
    marginTop: -sizes.touchTarget - spacing.md,
    marginRight: 2,
    marginBottom: spacing.md,
  },
  footer: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}))
