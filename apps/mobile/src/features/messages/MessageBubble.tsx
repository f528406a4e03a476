import { memo } from 'react'

import type { MessageResponse } from '@/api/generated'
import { BubbleQuote } from '@/features/quotes/BubbleQuote'
import { quoteMessage } from '@/features/quotes/quote-store'
import { MessageOrigin } from '@/features/rich-content/MessageOrigin'
import { ReactionBadge } from '@/features/rich-content/ReactionBadge'
import { useAccount } from '@/features/session/account-context'

import { BubbleFrame } from './BubbleFrame'
import { DeliveryFailureNotice } from './DeliveryFailureNotice'
import { useMessageListContext } from './message-list-context'
import { MessageContent } from './MessageContent'
import { MessageGestures } from './MessageGestures'
import { getSenderLabel, getSenderName } from './sender-labels'
import { getDisplayTimestamp } from './timeline'

function isVisibleToCustomer(message: MessageResponse): boolean {
  return message.type !== 'note' && message.delivery !== 'failed' && message.deleted_at === null
}

export const MessageBubble = memo(function MessageBubble({
  message,
}: {
  message: MessageResponse
}) {
  const { member } = useAccount()
  const { contactName, canReply, openMenu } = useMessageListContext()
  const senderName = getSenderName(message, member.id, contactName)
  const quotableMessage = canReply && isVisibleToCustomer(message) ? message : undefined
  const openMessageMenu = () => openMenu({ text: message.body, quotableMessage })
  return (
    <MessageGestures
      onLongPress={openMessageMenu}
      onSwipe={quotableMessage && (() => quoteMessage(quotableMessage))}
    >
      <BubbleFrame
        variant={message.type === 'note' ? 'note' : message.sender}
        timestamp={getDisplayTimestamp(message)}
        senderName={senderName}
        senderLabel={getSenderLabel(message, member.id, senderName)}
        delivery={
          message.sender === 'customer' || message.type === 'note' ? undefined : message.delivery
        }
        hasMedia={message.media !== null}
        isEdited={message.edited_at !== null}
        footer={
          <>
            <ReactionBadge message={message} />
            {message.delivery_failure && (
              <DeliveryFailureNotice message={message} failure={message.delivery_failure} />
            )}
          </>
        }
        onOpenMenu={openMessageMenu}
      >
        <MessageOrigin details={message.details} />
        {(message.quoted_message || message.is_quote_unavailable) && (
          <BubbleQuote message={message.quoted_message} />
        )}
        <MessageContent message={message} />
      </BubbleFrame>
    </MessageGestures>
  )
})
