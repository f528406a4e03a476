import { useMutation } from '@tanstack/react-query'

import { assignConversationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { cacheConversation } from '@/features/conversation/conversation-cache'

/** Assigns a conversation to a member, or releases it when `member_id` is null. */
export function useAssignment() {
  return useMutation({ ...assignConversationMutation(), onSuccess: cacheConversation })
}
