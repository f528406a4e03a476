import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'

import type { WhatsAppConnection } from '@/api/generated'
import { ListRow } from '@/components/ui/ListRow'
import { useClockValue } from '@/lib/clock'
import { formatDay, formatTime } from '@/lib/format/dates'

import { CHANNEL_FAILURE_TEXTS } from './channel-failures'

function describeLastMessage(receivedAt: string | null, now: Date): string {
  if (!receivedAt) return 'No messages yet. Write to your number to try it.'
  return `Last message: ${formatDay(receivedAt, now)}, ${formatTime(receivedAt)}`
}

export function ConnectionStatusRow({ connection }: { connection: WhatsAppConnection }) {
  const activity = useClockValue((now) => describeLastMessage(connection.last_received_at, now))
  if (connection.failure) {
    const { problem, remedy } = CHANNEL_FAILURE_TEXTS[connection.failure]
    return <ListRow title={problem} subtitle={remedy} icon={CircleAlert} color="error" />
  }
  return <ListRow title="Connected" subtitle={activity} icon={CircleCheck} color="whatsapp" />
}
