import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, type Role, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { type ColorName, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

// Larger text leaves too little width for the title beside the value.
const MAX_INLINE_VALUE_FONT_SCALE = 1.4

export interface ListRowProps {
  title: string
  subtitle?: string
  subtitleLineCount?: number
  value?: string
  icon?: LucideIcon
  color?: ColorName
  iconColor?: ColorName
  leading?: ReactNode
  trailing?: ReactNode
  /** Shows that the row opens another screen. */
  hasChevron?: boolean
  isDisabled?: boolean
  isChecked?: boolean
  role?: Role
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  color,
  iconColor = color,
  leading,
  trailing,
  hasChevron,
  isDisabled,
  isChecked,
  role = 'button',
  onPress,
}: ListRowProps) {
  const { colors } = useTheme()
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor ?? 'textSecondary'} />}
      <View style={styles.labels}>
        <Text
          variant={leading ? 'rowTitle' : 'body'}
          color={isDisabled ? 'textSecondary' : color}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {value && !isValueInline && <Text color="textSecondary">{value}</Text>}
      </View>
      {value && isValueInline && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={16} color="textSecondary" />}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      role={role}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceFill }]}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
})
