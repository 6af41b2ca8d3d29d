import { makeStyles, useTheme } from '@rneui/themed'
import { Tabs } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../../components/Icon'
import { strings } from '../../i18n/tr'
import { useAppSelector } from '../../store/hooks'
import { selectFeedMode } from '../../store/profileSlice'

const TABS = [
  { name: 'index', title: strings.tabs.feed, icon: 'newspaper' },
  { name: 'radar', title: strings.tabs.radar, icon: 'radio' },
  { name: 'explore', title: strings.tabs.explore, icon: 'compass' },
  { name: 'library', title: strings.tabs.library, icon: 'bookmarks' },
] as const

export default function TabsLayout() {
  const styles = useStyles(useSafeAreaInsets().bottom)
  const { colors, typography } = useTheme().theme
  const isCardsMode = useAppSelector(selectFeedMode) === 'cards'
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tabLabel,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarStyle: name === 'index' && isCardsMode ? styles.hidden : styles.tabBar,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}

const useStyles = makeStyles(({ sizes }, bottomInset: number) => ({
  tabBar: { height: sizes.tabBar + bottomInset, paddingTop: 2, elevation: 0 },
  hidden: { display: 'none' },
}))
