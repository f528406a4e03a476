import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { type ColorName, MIN_TOUCH_SIZE } from '@/theme/tokens'

import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  color?: ColorName
  fill?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[isDisabled ? 'surfaceFill' : fill] },
      ]}
    >
      <Icon icon={icon} size={22} color={isDisabled ? 'textDisabled' : color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
