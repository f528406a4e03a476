import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

import { useTheme } from '@/theme/theme-context'

const HIGHLIGHT_DURATION_MS = 4000

/** Marks its parent row, then fades. */
export function MessageHighlight() {
  const { colors, getTint } = useTheme()
  const opacity = useSharedValue(1)

  useEffect(() => {
    // Reduce Motion would otherwise skip the delay, and with it the highlight.
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS, withTiming(0), ReduceMotion.Never))
  }, [opacity])

  return (
    <Animated.View
      testID="message-highlight"
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        { opacity, backgroundColor: getTint('unread'), borderColor: colors.unread },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  highlight: { borderLeftWidth: 3 },
})
