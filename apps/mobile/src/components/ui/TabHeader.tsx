import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Text } from './Text'

/** The large title of a tab. `children` are aligned to the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      <View style={styles.accessories}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    // An icon button has its own padding, which completes the margin.
    paddingRight: spacing.xs,
  },
  accessories: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
})
