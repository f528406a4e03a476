import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'

import { getErrorMessage } from '@/api/errors'
import type { InboxConversation } from '@/api/generated'
import { undoConversationCloseMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { useAssignment } from '@/features/assign/use-assignment'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { type ClaimControl, useClaim } from '@/features/conversation/use-claim'
import { useConversationUpdate } from '@/features/conversation/use-conversation-update'

const UNDO_ERROR_MESSAGES = {
  forbidden: 'Can’t undo. Someone else has this chat now.',
  undo_unavailable: 'Can’t undo. Open the chat to change its status.',
}

export interface RowActions {
  onOpen: (conversationId: string, messageId?: string) => void
  onClaim: (conversationId: string) => void
  onClose: (conversation: InboxConversation) => void
}

function showUndoError(error: unknown): void {
  showToast(getErrorMessage(error, UNDO_ERROR_MESSAGES))
}

/** A claim whose Undo releases the chat, or returns it to the teammate who held it. */
export function useUndoableClaim(): ClaimControl {
  const { mutate: assignConversation } = useAssignment()
  const previousAssigneeId = useRef<string | null>(null)
  const claim = useClaim('claim', (conversationId) => {
    const request = {
      path: { conversation_id: conversationId },
      body: { member_id: previousAssigneeId.current },
    }
    showToast('Chat claimed', {
      label: 'Undo',
      onPress: () => assignConversation(request, { onError: showUndoError }),
    })
  })

  return {
    ...claim,
    requestClaim: (conversationId) => {
      previousAssigneeId.current = null
      claim.requestClaim(conversationId)
    },
    confirmClaim: () => {
      previousAssigneeId.current = claim.conflictingAssignee?.id ?? null
      claim.confirmClaim()
    },
  }
}

export function useUndoableClose(): RowActions['onClose'] {
  const updateConversation = useConversationUpdate()
  const { mutate: undoClose } = useMutation({
    ...undoConversationCloseMutation(),
    onSuccess: cacheConversation,
    onError: showUndoError,
  })

  return (conversation) => {
    const { id, status, snoozed_until } = conversation
    if (status === 'closed') return
    updateConversation(conversation, { status: 'closed' }, () =>
      showToast('Chat closed', {
        label: 'Undo',
        onPress: () =>
          undoClose({ path: { conversation_id: id }, body: { status, snoozed_until } }),
      }),
    )
  }
}
