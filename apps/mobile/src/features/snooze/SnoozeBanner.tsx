import AlarmClock from 'lucide-react-native/icons/alarm-clock'

import type { ConversationResponse } from '@/api/generated'
import { Banner } from '@/components/ui/Banner'
import { useClockValue } from '@/lib/clock'

import { openSnoozeSheet } from './snooze-navigation'
import { formatSnoozeEnd } from './snooze-times'

export function SnoozeBanner({ conversation }: { conversation: ConversationResponse }) {
  const until = conversation.snoozed_until
  const endText = useClockValue((now) => until && formatSnoozeEnd(until, now))
  if (!endText) return null
  return (
    <Banner
      icon={AlarmClock}
      color="unread"
      isAnnounced
      message={`Snoozed until ${endText}`}
      onPress={() => openSnoozeSheet(conversation.id)}
    />
  )
}
