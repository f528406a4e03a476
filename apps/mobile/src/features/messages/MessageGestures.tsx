import Reply from 'lucide-react-native/icons/reply'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'

import { Icon } from '@/components/ui/Icon'
import { playLightHaptic } from '@/lib/haptics'
import { spacing, springConfig } from '@/theme/tokens'

const ACTIVATION_DISTANCE = 12
const QUOTE_DISTANCE = 56
const MAX_SWIPE_DISTANCE = 72
// The screen's edge is left to the system's back gesture.
const BACK_GESTURE_WIDTH = 32

interface MessageGesturesProps extends PropsWithChildren {
  onLongPress: () => void
  /** Absent when the message cannot be quoted. */
  onSwipe?: () => void
}

export function MessageGestures({ onLongPress, onSwipe, children }: MessageGesturesProps) {
  const offset = useSharedValue(0)
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const iconStyle = useAnimatedStyle(() => ({ opacity: offset.get() / QUOTE_DISTANCE }))

  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onLongPress())
  const swipeGesture = Gesture.Pan()
    .enabled(onSwipe !== undefined)
    .runOnJS(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(clamp(event.translationX, 0, MAX_SWIPE_DISTANCE)))
    .onEnd((event, isCompleted) => {
      offset.set(withSpring(0, springConfig))
      if (!isCompleted || event.translationX < QUOTE_DISTANCE) return
      playLightHaptic()
      onSwipe?.()
    })

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, longPressGesture)} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {onSwipe && (
          <Animated.View style={[styles.icon, iconStyle]}>
            <Icon icon={Reply} color="textSecondary" />
          </Animated.View>
        )}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', overflow: 'hidden' },
  icon: { position: 'absolute', left: spacing.xl },
})
