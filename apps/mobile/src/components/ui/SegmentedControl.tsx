import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { type ColorName, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Segment<Value> {
  value: Value
  label: string
  icon?: LucideIcon
  selectedColor?: ColorName
}

interface SegmentedControlProps<Value> {
  label: string
  segments: Segment<Value>[]
  value: Value
  /** Set inside a row. Yoga measures a parent of growing children at the full available width. */
  isContentSized?: boolean
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  isContentSized,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.backgroundFill }]} />
      {segments.map((segment) => {
        const isSelected = segment.value === value
        const color = isSelected ? (segment.selectedColor ?? 'text') : 'textSecondary'
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(segment.value)}
            style={[styles.target, !isContentSized && styles.growing]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.selectedFill }],
              ]}
            >
              {segment.icon && <Icon icon={segment.icon} size={14} color={color} />}
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                color={color}
                isCentered
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.control,
  },
  target: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 7,
  },
  growing: { flex: 1 },
  segment: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radius.control - 2,
  },
  label: { flexShrink: 1 },
  selected: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
})
