import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius } from '@/theme/tokens'

// Leaves room for the header, the composer and the keyboard on a small phone.
const MAX_HEIGHT_RATIO = 0.23

/** A card of `ListRow`s above the composer. */
export function SuggestionList({ label, children }: PropsWithChildren<{ label: string }>) {
  const { colors } = useTheme()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  return (
    <ScrollView
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      style={[
        styles.list,
        { maxHeight, backgroundColor: colors.surface, borderColor: colors.separator },
      ]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderWidth: 1, borderRadius: radius.group },
})
