import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import { snoozeConversationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { cacheConversation, getConversationQuery } from '@/features/conversation/conversation-cache'
import { navigateBack } from '@/lib/navigation'

import { SnoozeView } from './SnoozeView'

const ERROR_MESSAGES = {
  unseen_customer_message: 'The customer just wrote again. Read their message first.',
  conversation_closed: 'This chat is closed, so it needs no snooze.',
  invalid_request: 'Choose a time in the future.',
}

export function SnoozeContainer({ conversationId }: { conversationId: string }) {
  const conversation = useQuery(getConversationQuery(conversationId)).data
  // The sheet covers the newest messages, so one that arrives after it opens is unseen.
  const [seenMessageId] = useState(conversation?.last_customer_message_id)
  const [now] = useState(() => new Date())
  const snoozeMutation = useMutation({
    ...snoozeConversationMutation(),
    onSuccess: (updatedConversation) => {
      cacheConversation(updatedConversation)
      // The chat's banner confirms a new snooze.
      if (!updatedConversation.snoozed_until) showToast('Snooze ended')
    },
  })

  function snoozeUntil(until: Date | null): void {
    const body = {
      until: until?.toISOString() ?? null,
      expected_last_customer_message_id: seenMessageId,
    }
    // A `mutate` callback is skipped after unmounting, so a late response does not close the chat.
    snoozeMutation.mutate(
      { path: { conversation_id: conversationId }, body },
      { onSuccess: navigateBack },
    )
  }

  return (
    <SnoozeView
      now={now}
      isSnoozed={Boolean(conversation?.snoozed_until)}
      isSaving={snoozeMutation.isPending}
      error={snoozeMutation.error && getErrorMessage(snoozeMutation.error, ERROR_MESSAGES)}
      onSnooze={snoozeUntil}
      onClose={navigateBack}
    />
  )
}
