import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ChipProps {
  label: string
  onPress: () => void
  accessibilityLabel?: string
  leading?: ReactNode
  trailing?: ReactNode
  hasMenu?: boolean
  isSelected?: boolean
  isLabelHidden?: boolean
}

/** A compact button: 34 pt tall, with a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  leading,
  trailing,
  hasMenu,
  isSelected,
  isLabelHidden,
}: ChipProps) {
  const { colors } = useTheme()
  const color = isSelected ? 'textInverse' : 'text'
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.backgroundFill }]}
      >
        {leading}
        {!isLabelHidden && (
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {trailing}
        {hasMenu && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
})
