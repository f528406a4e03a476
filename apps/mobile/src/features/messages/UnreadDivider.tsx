import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { spacing } from '@/theme/tokens'

export function UnreadDivider() {
  const { colors } = useTheme()
  const line = <View style={[styles.line, { backgroundColor: colors.unread }]} />
  return (
    <View style={styles.divider}>
      {line}
      <Text role="heading" variant="caption" weight="medium" color="unread">
        Unread messages
      </Text>
      {line}
    </View>
  )
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: { flex: 1, height: 1, opacity: 0.25 },
})
