import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { type ColorName, radius, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain'

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: LucideIcon
  isLoading?: boolean
  isDisabled?: boolean
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps) {
  const { colors, getTint } = useTheme()
  const appearances: Record<ButtonVariant | 'disabled', { fill: string; color: ColorName }> = {
    primary: { fill: colors.text, color: 'textInverse' },
    secondary: { fill: colors.backgroundFill, color: 'text' },
    destructive: { fill: getTint('error'), color: 'error' },
    plain: { fill: 'transparent', color: 'textSecondary' },
    disabled: { fill: colors.backgroundFill, color: 'textDisabled' },
  }
  const { fill, color } = appearances[isDisabled ? 'disabled' : variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="rowTitle" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: 104,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
})
