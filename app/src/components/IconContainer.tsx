import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { Icon, type IconName } from './Icon'

interface IconContainerProps {
  icon: IconName
  size?: number
  tone?: 'primary' | 'warning' | 'error'
}

export function IconContainer({ icon, size = 34, tone = 'primary' }: IconContainerProps) {
  const styles = useStyles(size)
  return (
    <View style={[styles.container, styles[tone]]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }, size: number) => ({
  container: {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
}))
