import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, type Role, StyleSheet, View } from 'react-native'

import { useIsLargeText } from '@/theme/font-scale'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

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
  /** Trailing content that contains text. Like `value`, it moves below the title in large text. */
  accessory?: ReactNode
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
  accessory,
  hasChevron,
  isDisabled,
  isChecked,
  role = 'button',
  onPress,
}: ListRowProps) {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor ?? 'textSecondary'} />}
      <View style={styles.labels}>
        <Text
          variant={leading ? 'rowTitle' : 'body'}
          color={isDisabled ? 'textSecondary' : color}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {value && isLargeText && <Text color="textSecondary">{value}</Text>}
        {accessory && isLargeText && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {value && !isLargeText && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {!isLargeText && accessory}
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
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xs },
  value: { maxWidth: '50%' },
})
