import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

export function ContentSurface({ children }: PropsWithChildren) {
  const { colors } = useTheme()
  return (
    <View
      style={[styles.surface, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    marginHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.surface,
    overflow: 'hidden',
  },
})
