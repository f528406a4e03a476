import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import type { ConversationResponse, ConversationUpdate } from '@/api/generated'
import { updateConversationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import { cacheConversation } from './conversation-cache'

const ERROR_MESSAGES = { unseen_customer_message: 'Not closed. The customer just wrote again.' }

/** Returns a function that changes a conversation's status or mode, and reports a failure. */
export function useConversationUpdate() {
  const { mutate } = useMutation({
    ...updateConversationMutation(),
    onSuccess: cacheConversation,
    onError: (error) => {
      showToast(getErrorMessage(error, ERROR_MESSAGES))
      void queryClient.invalidateQueries()
    },
  })

  return (conversation: ConversationResponse, update: ConversationUpdate, onSuccess?: () => void) =>
    mutate(
      {
        path: { conversation_id: conversation.id },
        body: {
          ...update,
          expected_last_customer_message_id: conversation.last_customer_message_id,
        },
      },
      { onSuccess },
    )
}
