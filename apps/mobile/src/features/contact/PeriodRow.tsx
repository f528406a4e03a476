import type { ConversationPeriodResponse } from '@/api/generated'
import { SOURCE_APPEARANCES, STATUS_APPEARANCES } from '@/components/common/conversation-appearance'
import { ListRow } from '@/components/ui/ListRow'
import { Tag } from '@/components/ui/Tag'
import { useClockValue } from '@/lib/clock'
import { formatDay } from '@/lib/format/dates'

interface PeriodRowProps {
  period: ConversationPeriodResponse
  onPress: () => void
}

export function PeriodRow({ period, onPress }: PeriodRowProps) {
  const source = SOURCE_APPEARANCES[period.source]
  const day = useClockValue((now) => formatDay(period.opened_at, now))
  return (
    <ListRow
      title={period.first_message_preview || 'No messages'}
      subtitle={day}
      icon={source.icon}
      iconColor={source.color}
      accessory={<Tag {...STATUS_APPEARANCES[period.status]} />}
      onPress={onPress}
    />
  )
}
