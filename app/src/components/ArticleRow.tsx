import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import type { ArticlePreview } from '../lib/api/schema'
import { formatSourceLabel } from '../lib/leaning'
import { formatRelativeTime, formatShortRelativeTime } from '../lib/time'
import { useNow } from '../lib/useNow'
import { Icon } from './Icon'
import { LeaningBadge } from './LeaningBadge'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ArticleRowProps {
  article: ArticlePreview
  summary?: string | null
  read?: boolean
  onPress: () => void
  onSourcePress: () => void
}

export function ArticleRow({ article, summary, read, onPress, onSourcePress }: ArticleRowProps) {
  const styles = useStyles()
  const now = useNow()
  const { source, title, publishedAt } = article
  const sourceLabel = formatSourceLabel(source)
  const labelParts = [
    title,
    sourceLabel,
    formatRelativeTime(publishedAt, now),
    read && strings.storyCard.read,
  ]

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={strings.articleRow.aboutSource(sourceLabel)}
          onPress={() => onSourcePress()}
          style={styles.source}
        >
          <LeaningBadge leaning={source.leaning} />
          <Text variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.name}>
            {source.name}
          </Text>
        </Touchable>
        <View aria-hidden style={styles.status}>
          {read && <Icon name="checkmark-circle" size={15} color="primary" />}
          <Text variant="caption" color="textSecondary">
            {formatShortRelativeTime(publishedAt, now)}
          </Text>
        </View>
      </View>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={summary ?? undefined}
        onPress={() => onPress()}
        style={styles.body}
      >
        <Text variant="rowTitle" color={read ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        {summary ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {summary}
          </Text>
        ) : null}
      </Touchable>
    </View>
  )
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  header: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  source: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
  status: { pointerEvents: 'none', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The body extends beneath the header, so the whole row opens the article and no buttons nest.
  body: {
    gap: spacing.xs,
    marginTop: -sizes.touchTarget,
    paddingTop: sizes.touchTarget - 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}))
