import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing, springConfig } from '@/theme/tokens'

import { Text } from './Text'
import { hideToast } from './toast-store'

// Leaves the header of the screen below uncut, as a target that dismisses the sheet.
const MIN_BACKDROP_HEIGHT = 52
const DISMISS_DISTANCE = 100
const DISMISS_VELOCITY = 800
const sheetSpring = { ...springConfig, overshootClamping: true }

/** Lets a sheet tell the sheet from which it was opened that it covers it. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null)

export interface SheetFrameProps extends PropsWithChildren {
  title?: string
  /** Stays above the scrolling content, below the title. */
  header?: ReactNode
  /** Removes the side padding, for `ListRow` children. */
  isList?: boolean
  /** Fills the screen and does not scroll, for children that include a virtualized list. */
  isFullHeight?: boolean
  onClose: () => void
}

/** A bottom sheet and its backdrop. A `sheets/` route renders it directly; `Sheet` in a modal. */
export function SheetFrame({
  title,
  header,
  isList,
  isFullHeight,
  onClose,
  children,
}: SheetFrameProps) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const [isCovered, setIsCovered] = useState(false)
  const setParentCovered = use(SetCoveredContext)
  const offset = useSharedValue(windowHeight)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  // A covered sheet slides out, because the one above it can be shorter and would cut it.
  const restingOffset = isCovered ? windowHeight : 0
  useEffect(() => offset.set(withSpring(restingOffset, sheetSpring)), [offset, restingOffset])
  useEffect(() => {
    setParentCovered?.(true)
    return () => setParentCovered?.(false)
  }, [setParentCovered])
  // A toast from before the sheet opened would cover its buttons.
  useEffect(() => hideToast(), [])

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The sheet always returns, because `onClose` can ask for confirmation and keep it open.
      offset.set(withSpring(0, sheetSpring))
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onClose()
    })

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + MIN_BACKDROP_HEIGHT }]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        // A covered sheet keeps its backdrop, and a second one would darken the screen twice.
        style={[StyleSheet.absoluteFill, !setParentCovered && { backgroundColor: colors.backdrop }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.surface },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {title && (
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
            )}
            {header}
          </View>
        </GestureDetector>
        <SetCoveredContext value={setIsCovered}>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                isList ? styles.list : styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </SetCoveredContext>
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  fullHeight: { flexGrow: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, marginBottom: spacing.xs, borderRadius: 3 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: 2 },
})
