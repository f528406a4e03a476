import { useMutation } from '@tanstack/react-query'

import { ApiError, getErrorMessage } from '@/api/errors'
import { claimConversation, takeOverConversation } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { playLightHaptic } from '@/lib/haptics'

import { cacheConversation } from './conversation-cache'

const CLAIM_REQUESTS = { claim: claimConversation, 'take-over': takeOverConversation }

interface ClaimVariables {
  conversationId: string
  expectedAssigneeId: string | null
}

export interface ClaimControl {
  isPending: boolean
  /** The teammate who holds the chat, after a refused attempt. */
  conflictingAssignee: { id: string; name: string } | null
  requestClaim: (conversationId: string) => void
  /** Repeats the refused attempt, taking the chat from `conflictingAssignee`. */
  confirmClaim: () => void
  dismissConflict: () => void
}

function getConflictingAssignee(error: unknown): ClaimControl['conflictingAssignee'] {
  if (!(error instanceof ApiError) || error.code !== 'already_claimed') return null
  return { id: String(error.details.assignee_member_id), name: String(error.details.assignee_name) }
}

export function useClaim(
  action: keyof typeof CLAIM_REQUESTS,
  onSuccess?: (conversationId: string) => void,
): ClaimControl {
  const mutation = useMutation({
    mutationFn: ({ conversationId, expectedAssigneeId }: ClaimVariables) =>
      CLAIM_REQUESTS[action]({
        path: { conversation_id: conversationId },
        body: { expected_assignee_member_id: expectedAssigneeId },
      }),
    onSuccess: ({ data: conversation }) => {
      playLightHaptic()
      cacheConversation(conversation)
      onSuccess?.(conversation.id)
    },
    onError: (error) => {
      if (!getConflictingAssignee(error)) showToast(getErrorMessage(error))
    },
  })
  const { mutate, variables } = mutation
  const conflictingAssignee = getConflictingAssignee(mutation.error)

  return {
    isPending: mutation.isPending,
    conflictingAssignee,
    requestClaim: (conversationId) => mutate({ conversationId, expectedAssigneeId: null }),
    confirmClaim: () => {
      if (variables && conflictingAssignee)
        mutate({ ...variables, expectedAssigneeId: conflictingAssignee.id })
    },
    dismissConflict: mutation.reset,
  }
}
