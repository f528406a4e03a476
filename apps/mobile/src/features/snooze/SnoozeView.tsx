import { useState } from 'react'

import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SheetFrame } from '@/components/ui/SheetFrame'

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
  return (
    <SheetFrame title="Snooze this chat" onClose={onClose}>
      <ErrorText message={error} />
      {isCustom ? (
        <CustomTimeForm now={now} isSaving={isSaving} onSubmit={onSnooze} />
      ) : (
        <ListGroup footer="The chat leaves Waiting. It returns with a notification at this time, or when the customer writes.">
          {listSnoozePresets(now).map(({ label, until }) => (
            <ListRow
              key={label}
              title={label}
              value={formatSnoozeEnd(until, now)}
              isDisabled={isSaving}
              onPress={() => onSnooze(until)}
            />
          ))}
          <ListRow title="Choose a time" hasChevron onPress={() => setIsCustom(true)} />
        </ListGroup>
      )}
      {isSnoozed && (
        <Button
          label="End snooze"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => onSnooze(null)}
        />
      )}
    </SheetFrame>
  )
}
