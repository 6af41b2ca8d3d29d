import { makeStyles } from '@rneui/themed'
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import type { Category } from '../lib/api/schema'
import { CategoryArtwork } from './CategoryArtwork'

const FADE_DURATION_MS = 150

interface StoryImageProps {
  imageUrl: string | null
  category: Category
  /** Size of the category icon that replaces a missing or broken image. */
  iconSize?: number
  style: StyleProp<ViewStyle>
}

export function StoryImage({ imageUrl, category, iconSize = 56, style }: StoryImageProps) {
  const styles = useStyles()
  const [failedUrl, setFailedUrl] = useState<string | null>(null)
  return (
    <View style={[styles.frame, style]} aria-hidden>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          contentFit="cover"
          transition={FADE_DURATION_MS}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryArtwork category={category} iconSize={iconSize} />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mutedBackground },
}))
