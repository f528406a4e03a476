import { useLocalSearchParams } from 'expo-router'

import { ConversationContainer } from '@/features/conversation/ConversationContainer'

export default function ConversationRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>()
  return <ConversationContainer key={conversationId} conversationId={conversationId} />
}
