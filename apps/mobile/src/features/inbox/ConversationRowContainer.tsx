import Check from 'lucide-react-native/icons/check'
import Hand from 'lucide-react-native/icons/hand'
import { memo, useRef } from 'react'

import type { InboxConversation } from '@/api/generated'
import { useSendQueueStore } from '@/features/send-queue/send-queue-store'

import { ConversationRow } from './ConversationRow'
import { SwipeableRow, type SwipeAction } from './SwipeableRow'
import type { RowActions } from './use-row-actions'

interface ConversationRowContainerProps extends RowActions {
  conversation: InboxConversation
  memberId: string
  isWaitTimeShown: boolean
}

export const ConversationRowContainer = memo(function ConversationRowContainer({
  conversation,
  memberId,
  isWaitTimeShown,
  onOpen,
  onClaim,
  onClose,
}: ConversationRowContainerProps) {
  const isSwiping = useRef(false)
  const hasFailedQueueEntry = useSendQueueStore((state) =>
    state.entries.some((entry) => entry.conversationId === conversation.id && entry.failureCode),
  )
  const claimAction: SwipeAction = {
    label: 'Claim',
    icon: Hand,
    color: 'unread',
    onTrigger: () => onClaim(conversation.id),
  }
  const closeAction: SwipeAction = {
    label: 'Close',
    icon: Check,
    color: 'text',
    onTrigger: () => onClose(conversation),
  }
  const isClosed = conversation.status === 'closed'
  const leftAction = isClosed || conversation.assignee_member_id === memberId ? null : claimAction
  const rightAction = isClosed ? null : closeAction

  function setIsSwiping(value: boolean): void {
    isSwiping.current = value
  }

  function openConversation(): void {
    // The release that ends a swipe can also be reported as a press.
    if (isSwiping.current) return
    onOpen(conversation.id, conversation.search_match?.message_id ?? undefined)
  }

  return (
    <SwipeableRow leftAction={leftAction} rightAction={rightAction} onSwipingChange={setIsSwiping}>
      <ConversationRow
        conversation={
          hasFailedQueueEntry ? { ...conversation, has_failed_delivery: true } : conversation
        }
        memberId={memberId}
        isWaitTimeShown={isWaitTimeShown}
        actions={[leftAction, rightAction].filter((action) => action !== null)}
        onPress={openConversation}
      />
    </SwipeableRow>
  )
})
