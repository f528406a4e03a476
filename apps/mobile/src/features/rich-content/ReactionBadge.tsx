import { StyleSheet, View } from 'react-native'

import type { MessageResponse } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

/** Overlaps the bottom edge of the bubble above it. */
export function ReactionBadge({ message }: { message: MessageResponse }) {
  const { colors } = useTheme()
  if (!message.reaction) return null
  return (
    <View
      accessible
      role="img"
      aria-label={`The customer reacted with ${message.reaction}`}
      style={[
        styles.badge,
        message.sender === 'customer' ? styles.incoming : styles.outgoing,
        { backgroundColor: colors.surfaceFill, borderColor: colors.surface },
      ]}
    >
      <Text variant="label">{message.reaction}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    marginTop: -7,
    marginHorizontal: spacing.md,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.surface,
  },
  incoming: { alignSelf: 'flex-start' },
  outgoing: { alignSelf: 'flex-end' },
})
