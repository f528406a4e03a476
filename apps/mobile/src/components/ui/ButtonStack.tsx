import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

/** A sheet's actions, with the main one first. */
export function ButtonStack({ children }: PropsWithChildren) {
  return <View style={styles.stack}>{children}</View>
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
})
