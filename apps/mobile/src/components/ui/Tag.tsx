import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { type ColorName, radius, spacing } from '@/theme/tokens'

import { Dot } from './Dot'
import { Icon } from './Icon'
import { Text } from './Text'

interface TagProps {
  label: string
  /** Tints the text and the fill. Without it the tag is neutral. */
  color?: ColorName
  icon?: LucideIcon
  dotColor?: ColorName
}

export function Tag({ label, color, icon, dotColor }: TagProps) {
  const { colors, getTint } = useTheme()
  const textColor = color ?? 'textSecondary'
  return (
    <View style={[styles.tag, { backgroundColor: color ? getTint(color) : colors.surfaceFill }]}>
      {dotColor && <Dot color={dotColor} />}
      {icon && <Icon icon={icon} size={12} color={textColor} />}
      <Text variant="caption" weight="medium" color={textColor}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radius.tag,
  },
})
