import { makeStyles } from '@rneui/themed'
import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { SearchField } from '../SearchField'

const MAX_SEARCH_LENGTH = 200

/** Stays above a scrolling story list. */
export function StorySearchField(props: Omit<ComponentProps<typeof SearchField>, 'maxLength'>) {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <SearchField {...props} maxLength={MAX_SEARCH_LENGTH} />
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}))
