import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge } from '@/components/ui/CountBadge'
import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'
import { formatBadgeCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

// Longer than the automatic scroll to a new message, during which the button must not flash.
const APPEARANCE_DELAY_MS = 400

interface JumpToLatestButtonProps {
  unreadCount: number
  onPress: () => void
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const { colors } = useTheme()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  if (!isVisible) return null
  return (
    <Touchable
      aria-label={`Jump to latest${unreadCount > 0 ? `, ${formatBadgeCount(unreadCount)} new` : ''}`}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.selectedFill, borderColor: colors.border }]}
    >
      <Icon icon={ChevronDown} size={22} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)',
  },
  badge: { position: 'absolute', bottom: MIN_TOUCH_SIZE - spacing.md },
})
