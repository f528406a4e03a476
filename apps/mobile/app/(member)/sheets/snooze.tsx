import { useLocalSearchParams } from 'expo-router'

import { SnoozeContainer } from '@/features/snooze/SnoozeContainer'

export default function SnoozeRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>()
  return <SnoozeContainer conversationId={conversationId} />
}
