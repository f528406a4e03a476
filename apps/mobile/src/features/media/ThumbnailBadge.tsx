import type { PropsWithChildren } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { darkTheme, ThemeContext } from '@/theme/theme-context'
import { radius } from '@/theme/tokens'

/** A dark backing with light content, which stays legible on any picture. */
export function ThumbnailBadge({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.badge, style]}>{children}</View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.sheet, backgroundColor: darkTheme.colors.backdrop },
})
