import type { PropsWithChildren } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

/** Scrolls chips sideways. It spans the screen and adds the side margins itself. */
export function ChipRow(props: PropsWithChildren<Pick<ScrollViewProps, 'style'>>) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.sm },
})
