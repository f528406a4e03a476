import { useMutation } from '@tanstack/react-query'

import { getErrorCode } from '@/api/errors'
import type { DeliveryFailure, MessageResponse } from '@/api/generated'
import { retryMessageMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import { describeSendFailure } from './failure-texts'
import { FailureNotice } from './FailureNotice'
import { getMessagesQuery } from './message-cache'

export function DeliveryFailureNotice({
  message,
  failure,
}: {
  message: MessageResponse
  failure: DeliveryFailure
}) {
  const retryMutation = useMutation({
    ...retryMessageMutation(),
    // The response can be older than a delivery event, so it is not written to the cache.
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getMessagesQuery(message.conversation_id).queryKey,
      }),
    onError: (error) => showToast(describeSendFailure(getErrorCode(error) ?? 'network')),
  })
  return (
    <FailureNotice
      conversationId={message.conversation_id}
      failureCode={failure}
      onRetry={() => retryMutation.mutate({ path: { message_id: message.id } })}
    />
  )
}
