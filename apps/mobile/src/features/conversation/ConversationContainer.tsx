import { useQuery } from '@tanstack/react-query'

import { MessageListContainer } from '@/features/messages/MessageListContainer'
import { SnoozeBanner } from '@/features/snooze/SnoozeBanner'
import { TypingIndicator } from '@/features/typing/TypingIndicator'

import { getConversationQuery } from './conversation-cache'
import { ConversationFallback } from './ConversationFallback'
import { ConversationFooter } from './ConversationFooter'
import { ConversationHeader } from './ConversationHeader'
import { ConversationToolbar } from './ConversationToolbar'
import { ConversationView } from './ConversationView'
import { useConversationUpdate } from './use-conversation-update'

interface ConversationContainerProps {
  conversationId: string
  /** The message at which the history opens. */
  messageId?: string
}

export function ConversationContainer({ conversationId, messageId }: ConversationContainerProps) {
  const conversationQuery = useQuery(getConversationQuery(conversationId))
  const updateConversation = useConversationUpdate()
  const conversation = conversationQuery.data

  if (!conversation) return <ConversationFallback query={conversationQuery} />
  return (
    <ConversationView
      header={<ConversationHeader conversation={conversation} />}
      toolbar={
        <ConversationToolbar
          conversation={conversation}
          onUpdate={(update) => updateConversation(conversation, update)}
        />
      }
      messages={
        <>
          <SnoozeBanner conversation={conversation} />
          <MessageListContainer
            key={messageId}
            conversation={conversation}
            initialMessageId={messageId}
          />
        </>
      }
      footer={
        <>
          <TypingIndicator conversationId={conversationId} />
          <ConversationFooter conversation={conversation} />
        </>
      }
    />
  )
}
