import { makeStyles } from '@rneui/themed'
import { router } from 'expo-router'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import type { ArticleSource } from '../lib/api/schema'
import { formatDate } from '../lib/time'
import { useSources } from '../store/resourceHooks'
import { ErrorBanner } from './Banner'
import { Button } from './Button'
import { LeaningBadge } from './LeaningBadge'
import { LeaningDisclaimer } from './LeaningDisclaimer'
import { LeaningScale } from './LeaningScale'
import { SectionLabel } from './SectionLabel'
import { Sheet } from './Sheet'
import { Skeleton, SkeletonGroup } from './Skeleton'
import { SourceAvatar } from './SourceAvatar'
import { Text } from './Text'

interface SourceSheetProps {
  source: ArticleSource
  visible: boolean
  onClose: () => void
  hasSourcesLink?: boolean
}

export function SourceSheet({ source, visible, onClose, hasSourcesLink = true }: SourceSheetProps) {
  const styles = useStyles()
  const { name, domain, leaning } = source

  function openSources() {
    onClose()
    router.push('/sources')
  }

  const footer = hasSourcesLink ? (
    <Button label={strings.sourceSheet.allSources} onPress={openSources} />
  ) : (
    <Button label={strings.actions.close} variant="secondary" onPress={onClose} />
  )

  return (
    <Sheet visible={visible} footer={footer} onClose={onClose}>
      <View style={styles.header}>
        <SourceAvatar name={name} size={48} />
        <View style={styles.titles}>
          <Text variant="headline" role="heading">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {domain}
          </Text>
        </View>
        {leaning !== null && <LeaningBadge leaning={leaning} />}
      </View>
      {leaning === null ? (
        <Text color="textSecondary">{strings.sourceSheet.unrated}</Text>
      ) : (
        <LeaningScale leaning={leaning} />
      )}
      <SectionLabel>
        {leaning === null ? strings.sourceSheet.unratedNoteTitle : strings.sourceSheet.noteTitle}
      </SectionLabel>
      <LeaningNote sourceId={source.id} />
      <LeaningDisclaimer />
    </Sheet>
  )
}

/** Mounts with the sheet's content, so the sources load only once a sheet is opened. */
function LeaningNote({ sourceId }: { sourceId: string }) {
  const { data, error, refresh } = useSources()

  if (data) {
    const source = data.items.find(({ id }) => id === sourceId)
    return (
      <>
        <Text>{source?.leaningNote ?? strings.sourceSheet.noNote}</Text>
        {source && (
          <Text variant="caption" color="textSecondary">
            {strings.sourceSheet.updatedAt(formatDate(source.updatedAt))}
          </Text>
        )}
      </>
    )
  }
  if (error?.code === 'offline') return <Text>{strings.sourceSheet.noteOffline}</Text>
  if (error) return <ErrorBanner message={strings.errors[error.code]} onRetry={refresh} />
  return (
    <SkeletonGroup>
      <Skeleton height={16} />
      <Skeleton height={16} width="70%" />
      <Skeleton height={16} width="45%" />
    </SkeletonGroup>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  titles: { flex: 1 },
}))
