import { useIsFocused } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/lib/use-announcement'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface BannerProps {
  icon: LucideIcon
  message: string
  color?: ColorName
  /** Aligns the banner with the groups of a screen, instead of spanning a surface. */
  isInset?: boolean
  /** Has a screen reader speak the message when it appears. */
  isAnnounced?: boolean
  onPress?: () => void
}

export function Banner({
  icon,
  message,
  color = 'warning',
  isInset,
  isAnnounced,
  onPress,
}: BannerProps) {
  const { getTint } = useTheme()
  // Screens below the focused one stay mounted, with their own copy of a banner.
  const isFocused = useIsFocused()
  useAnnouncement(isAnnounced && isFocused ? message : null)
  const banner = (
    <View
      style={[
        styles.banner,
        isInset && styles.inset,
        onPress && styles.pressable,
        { backgroundColor: getTint(color) },
      ]}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={16} color={color} />}
    </View>
  )
  return onPress ? <Touchable onPress={() => onPress()}>{banner}</Touchable> : banner
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderRadius: radius.field },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
})
