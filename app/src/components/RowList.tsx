import { makeStyles } from '@rneui/themed'
import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './Card'

/** A card with a divider between each pair of its child elements. */
export function RowList({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}))
