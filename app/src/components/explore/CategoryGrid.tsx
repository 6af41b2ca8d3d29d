import { makeStyles } from '@rneui/themed'
import { router } from 'expo-router'
import { useWindowDimensions, View } from 'react-native'
import { strings } from '../../i18n/tr'
import { CATEGORIES, CATEGORY_ICONS } from '../../lib/categories'
import { Card } from '../Card'
import { IconContainer } from '../IconContainer'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

// The window width, at a font scale of 1, below which the longest label needs two columns.
const MIN_THREE_COLUMN_WIDTH = 320

export function CategoryGrid() {
  const { width, fontScale } = useWindowDimensions()
  const styles = useStyles(width / fontScale >= MIN_THREE_COLUMN_WIDTH)
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Touchable
          key={category}
          aria-label={strings.categories[category]}
          onPress={() => router.navigate(`/category/${category}`)}
          style={styles.cell}
        >
          <Card style={styles.card}>
            <IconContainer icon={CATEGORY_ICONS[category]} size={40} />
            <Text variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit>
              {strings.categories[category]}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }, hasThreeColumns: boolean) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: hasThreeColumns ? '28%' : '40%' },
  card: { gap: spacing.sm, padding: spacing.md, paddingRight: spacing.xs },
}))
