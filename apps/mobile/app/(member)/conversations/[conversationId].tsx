import { useLocalSearchParams } from 'expo-router'

import { ConversationContainer } from '@/features/conversation/ConversationContainer'

export default function ConversationRoute() {
  const { conversationId, messageId } = useLocalSearchParams<{
    conversationId: string
    messageId?: string
  }>()
  return (
    <ConversationContainer
      key={conversationId}
      conversationId={conversationId}
      messageId={messageId}
    />
  )
}
