import { Tabs } from 'expo-router/js-tabs'
import Inbox from 'lucide-react-native/icons/inbox'
import Settings from 'lucide-react-native/icons/settings'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/Icon'
import { useInboxCounts } from '@/features/inbox/use-inbox-counts'
import { formatBadgeCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { fontFamilies, typography } from '@/theme/tokens'

const TAB_BAR_HEIGHT = 58

export function TabsLayout() {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const unreadCount = useInboxCounts()?.unread_conversation_count
  const unreadBadge = unreadCount ? formatBadgeCount(unreadCount) : undefined
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [
          styles.bar,
          { backgroundColor: colors.background, height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: 'Inbox',
          tabBarBadge: unreadBadge,
          tabBarBadgeStyle: [
            styles.badge,
            { backgroundColor: colors.unread, color: colors.textInverse },
          ],
          tabBarAccessibilityLabel: unreadBadge && `Inbox, ${unreadBadge} unread`,
          tabBarIcon: ({ focused }) => (
            <Icon icon={Inbox} size={24} color={focused ? 'text' : 'textSecondary'} />
          ),
        }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: 'Settings',
          tabBarIcon: ({ focused }) => (
            <Icon icon={Settings} size={24} color={focused ? 'text' : 'textSecondary'} />
          ),
        }}
      />
    </Tabs>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, elevation: 0, paddingTop: 2, paddingHorizontal: 48 },
  badge: { end: -8, fontSize: 11, fontFamily: fontFamilies.semibold },
  label: { ...typography.caption, fontFamily: fontFamilies.medium },
})
