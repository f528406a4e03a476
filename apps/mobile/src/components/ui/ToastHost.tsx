import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { Text } from './Text'
import { hideToast, useIsTopmostHost, useToastStore } from './toast-store'
import { Touchable } from './Touchable'

const TOAST_DURATION_MS = 5000
// Clears the tab bar and the composer.
const BOTTOM_OFFSET = 96

/** A native modal covers the root view, so the root and each modal render their own host. */
export function ToastHost() {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const toast = useToastStore((state) => state.toast)
  const isTopmost = useIsTopmostHost()

  useEffect(() => {
    if (!toast) return
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast])

  if (!toast || !isTopmost) return null
  const { message, action } = toast
  return (
    <KeyboardStickyView
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }, !action && styles.inert]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.selectedFill, borderColor: colors.border }]}
      >
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast()
              action.onPress()
            }}
            style={styles.action}
          >
            <Text weight="semibold">{action.label}</Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
})
