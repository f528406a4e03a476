import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useState } from 'react'

import { ErrorText } from '@/components/ui/ErrorText'
import { ListRow } from '@/components/ui/ListRow'
import { SheetFrame } from '@/components/ui/SheetFrame'
import { SheetStepHeader } from '@/components/ui/SheetStepHeader'
import { Text } from '@/components/ui/Text'

import { CustomTimeForm } from './CustomTimeForm'
import { formatSnoozeEnd, listSnoozePresets } from './snooze-times'

interface SnoozeViewProps {
  now: Date
  isSnoozed: boolean
  isSaving: boolean
  error: string | null
  /** Null ends the snooze. */
  onSnooze: (until: Date | null) => void
  onClose: () => void
}

export function SnoozeView({
  now,
  isSnoozed,
  isSaving,
  error,
  onSnooze,
  onClose,
}: SnoozeViewProps) {
  const [isCustom, setIsCustom] = useState(false)

  if (isCustom) {
    const header = <SheetStepHeader title="Choose a time" onBack={() => setIsCustom(false)} />
    return (
      <SheetFrame header={header} onClose={onClose}>
        <ErrorText message={error} />
        <CustomTimeForm now={now} isSaving={isSaving} onSubmit={onSnooze} />
      </SheetFrame>
    )
  }

  const description = (
    <>
      <Text color="textSecondary">
        It leaves Waiting, and returns with a notification at this time or when the customer writes.
      </Text>
      <ErrorText message={error} />
    </>
  )
  return (
    <SheetFrame title="Snooze this chat" header={description} isList onClose={onClose}>
      {listSnoozePresets(now).map(({ label, icon, until }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          value={formatSnoozeEnd(until, now)}
          isDisabled={isSaving}
          onPress={() => onSnooze(until)}
        />
      ))}
      <ListRow
        title="Choose a time"
        icon={CalendarClock}
        hasChevron
        onPress={() => setIsCustom(true)}
      />
      {isSnoozed && (
        <ListRow
          title="End snooze"
          icon={AlarmClockOff}
          isDisabled={isSaving}
          onPress={() => onSnooze(null)}
        />
      )}
    </SheetFrame>
  )
}
