import { StyleSheet, View } from 'react-native'

import type { QuotedMessage } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { MESSAGE_TYPE_LABELS } from '@/features/messages/message-type-labels'
import { getSenderName } from '@/features/messages/sender-labels'
import { removeFormatting } from '@/features/messages/text-formatting'
import { useAccount } from '@/features/session/account-context'
import { getDirectionStyle } from '@/lib/format/text-direction'
import { useTheme } from '@/theme/theme-context'
import { spacing } from '@/theme/tokens'

function describeMessage(message: QuotedMessage | null): string {
  if (message === null) return 'The quoted message is unavailable'
  if (message.deleted_at) return 'This message was deleted'
  return [MESSAGE_TYPE_LABELS[message.type], removeFormatting(message.body)]
    .filter(Boolean)
    .join(' · ')
}

interface QuoteSummaryProps {
  /** Null when the quoted message is not stored. */
  message: QuotedMessage | null
  contactName: string
}

export function QuoteSummary({ message, contactName }: QuoteSummaryProps) {
  const { member } = useAccount()
  const { colors } = useTheme()
  const { textColor, secondaryColor } = useBubbleAppearance()
  const description = describeMessage(message)
  return (
    <View style={[styles.quote, { borderColor: colors[secondaryColor] }]}>
      {message && (
        <Text variant="label" color={textColor} numberOfLines={1} style={styles.sender}>
          {getSenderName(message, member.id, contactName)}
        </Text>
      )}
      <Text
        variant="label"
        weight="regular"
        color={secondaryColor}
        numberOfLines={2}
        style={getDirectionStyle(description)}
      >
        {description}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  quote: { flexShrink: 1, paddingLeft: spacing.sm, borderLeftWidth: 2 },
  sender: { textAlign: 'left' },
})
