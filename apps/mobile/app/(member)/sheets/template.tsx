import { useLocalSearchParams } from 'expo-router'

import { SendTemplateContainer } from '@/features/templates/SendTemplateContainer'

export default function TemplateRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>()
  return <SendTemplateContainer conversationId={conversationId} />
}
