import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { HandoffReason, MessageResponse } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { formatTime } from '@/lib/format/dates'
import { spacing } from '@/theme/tokens'

const HANDOFF_REASON_TEXTS: Record<HandoffReason, string> = {
  handed_over: 'It handed this chat to the team',
  timed_out: 'It took too long to answer',
  service_error: 'The assistant service had an error',
  unreadable_attachment: 'It can’t read this attachment',
  window_closed: 'The reply window had closed',
  reply_not_delivered: 'Its reply was not delivered',
  reply_limit: 'It reached its reply limit for this chat',
}

export const SystemEvent = memo(function SystemEvent({ message }: { message: MessageResponse }) {
  const handoffReason = message.details?.handoff_reason
  return (
    <View accessible style={styles.event}>
      {handoffReason && (
        <Text variant="label" color="warning" isCentered>
          {message.body}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {handoffReason ? HANDOFF_REASON_TEXTS[handoffReason] : message.body}&nbsp;·&nbsp;
        {formatTime(message.created_at)}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  event: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
