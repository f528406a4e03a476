import type { PropsWithChildren } from 'react'
import { type ScrollViewProps, StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'

// Leaves room for a field's error text and the button below it.
const KEYBOARD_MARGIN = 96

type ScreenScrollViewProps = PropsWithChildren<
  Pick<ScrollViewProps, 'contentContainerStyle' | 'refreshControl'>
>

/** Scrolls a screen's groups or fields, and keeps the focused field above the keyboard. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
})
