import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { springConfig } from '@/theme/tokens'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it shrinks and fades while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }))
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressProgress.set(withSpring(1, springConfig))}
      onPressOut={() => pressProgress.set(withSpring(0, springConfig))}
      style={[style, pressStyle]}
    />
  )
}
