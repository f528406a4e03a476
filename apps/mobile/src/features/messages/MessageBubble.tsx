import Bot from 'lucide-react-native/icons/bot'
import Workflow from 'lucide-react-native/icons/workflow'
import { memo } from 'react'

import type { MessageResponse } from '@/api/generated'
import { useAccount } from '@/features/session/account-context'

import { BubbleFrame, type SenderLabel } from './BubbleFrame'
import { DeliveryFailureNotice } from './DeliveryFailureNotice'
import { MessageContent } from './MessageContent'
import { getDisplayTimestamp } from './timeline'

function getSenderLabel(message: MessageResponse, memberId: string): SenderLabel | undefined {
  if (message.sender === 'bot') return { text: 'Assistant', icon: Bot }
  if (message.sender === 'system') return { text: 'Automatic message', icon: Workflow }
  if (message.sender === 'customer' || message.member_id === memberId) return undefined
  return { text: message.member_name ?? 'WhatsApp Business app' }
}

export const MessageBubble = memo(function MessageBubble({
  message,
}: {
  message: MessageResponse
}) {
  const { member } = useAccount()
  return (
    <BubbleFrame
      variant={message.sender}
      timestamp={getDisplayTimestamp(message)}
      senderLabel={getSenderLabel(message, member.id)}
      delivery={message.sender === 'customer' ? undefined : message.delivery}
      footer={
        message.delivery_failure && (
          <DeliveryFailureNotice messageId={message.id} failure={message.delivery_failure} />
        )
      }
    >
      <MessageContent message={message} />
    </BubbleFrame>
  )
})
