import PenLine from 'lucide-react-native/icons/pen-line'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useClockValue } from '@/lib/clock'
import { getFirstName } from '@/lib/format/names'
import { useRealtimeEvents } from '@/lib/realtime/events'
import { spacing } from '@/theme/tokens'

import { TYPING_REPORT_INTERVAL_MS } from './use-typing-report'

const TYPING_TIMEOUT_MS = 2 * TYPING_REPORT_INTERVAL_MS

interface TypingMember {
  id: string
  name: string
  expiresAt: number
}

function describeTyping(members: TypingMember[], now: Date): string | null {
  const names = members
    .filter(({ expiresAt }) => expiresAt > now.getTime())
    .map(({ name }) => getFirstName(name))
    .sort()
  if (names.length === 0) return null
  if (names.length === 1) return `${names[0]} is typing`
  return `${names.length === 2 ? names.join(' and ') : `${names.length} teammates`} are typing`
}

export function TypingIndicator({ conversationId }: { conversationId: string }) {
  const [typingMembers, setTypingMembers] = useState<TypingMember[]>([])
  const description = useClockValue((now) => describeTyping(typingMembers, now))

  useRealtimeEvents((event) => {
    if (event.type === 'member.typing' && event.conversation_id === conversationId) {
      const expiresAt = Date.now() + TYPING_TIMEOUT_MS
      setTypingMembers((members) => [
        ...members.filter(({ id }) => id !== event.member_id),
        { id: event.member_id, name: event.member_name, expiresAt },
      ])
    }
    if (event.type === 'message.new' && event.message.conversation_id === conversationId) {
      setTypingMembers((members) => members.filter(({ id }) => id !== event.message.member_id))
    }
  })

  if (description === null) return null
  return (
    <View aria-live="polite" style={styles.indicator}>
      <Icon icon={PenLine} size={13} color="unread" />
      <Text variant="label" color="unread" numberOfLines={1} style={styles.text}>
        {description}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
  text: { flexShrink: 1 },
})
