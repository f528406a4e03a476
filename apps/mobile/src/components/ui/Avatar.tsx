import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getInitials } from '@/lib/format/names'
import { useTheme } from '@/theme/theme-context'
import type { ColorName } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

interface AvatarProps {
  name: string
  size?: number
  fill?: ColorName
  /** Marks the signed-in member. */
  isInverted?: boolean
  /** Drawn over the bottom right corner. */
  badge?: ReactNode
}

export function Avatar({ name, size = 44, fill = 'surfaceFill', isInverted, badge }: AvatarProps) {
  const { colors } = useTheme()
  const initials = getInitials(name)
  const color = isInverted ? 'textInverse' : 'text'
  const fontSize = Math.max(10, Math.round(size * 0.35))
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: isInverted ? colors.text : colors[fill],
  }

  return (
    <View aria-hidden style={[styles.centered, circleStyle]}>
      {initials ? (
        <Text
          weight="medium"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.45} color={color} />
      )}
      {badge && (
        <View style={[styles.centered, styles.badge, { backgroundColor: colors.surface }]}>
          {badge}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', right: -3, bottom: -3, padding: 3, borderRadius: 12 },
})
