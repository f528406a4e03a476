import { addDays } from 'date-fns/addDays'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { TextField } from '@/components/ui/TextField'
import { INVALID_TIME_MESSAGE, parseTime } from '@/lib/time-input'
import { spacing } from '@/theme/tokens'

import { combineDayAndTime, formatFutureDay, MORNING_TIME } from './snooze-times'

const DAY_OFFSETS = Array.from({ length: 29 }, (_, index) => index)

interface CustomTimeFormProps {
  now: Date
  isSaving: boolean
  onSubmit: (until: Date) => void
}

export function CustomTimeForm({ now, isSaving, onSubmit }: CustomTimeFormProps) {
  const [selectedOffset, setSelectedOffset] = useState(1)
  const [timeText, setTimeText] = useState(MORNING_TIME)
  const [error, setError] = useState<string | null>(null)

  function submitForm(): void {
    const time = parseTime(timeText)
    setError(time ? null : INVALID_TIME_MESSAGE)
    if (time) onSubmit(combineDayAndTime(addDays(now, selectedOffset), time))
  }

  return (
    <>
      <ChipRow style={styles.days}>
        {DAY_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            label={formatFutureDay(addDays(now, offset), now)}
            isSelected={offset === selectedOffset}
            onPress={() => setSelectedOffset(offset)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Time"
        value={timeText}
        error={error}
        onChangeText={setTimeText}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Snooze" isLoading={isSaving} onPress={submitForm} />
    </>
  )
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.lg },
})
