import { StyleSheet } from 'react-native'

import type { QuotedMessage } from '@/api/generated'
import { Touchable } from '@/components/ui/Touchable'
import { useMessageListContext } from '@/features/messages/message-list-context'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { QuoteSummary } from './QuoteSummary'

/** `message` is null when the quoted message is not stored. */
export function BubbleQuote({ message }: { message: QuotedMessage | null }) {
  const { contactName, showMessage } = useMessageListContext()
  const summary = <QuoteSummary message={message} contactName={contactName} />
  if (message === null) return summary
  return (
    <Touchable
      accessibilityHint="Shows the quoted message"
      onPress={() => showMessage(message.id)}
      style={styles.quote}
    >
      {summary}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  quote: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
})
