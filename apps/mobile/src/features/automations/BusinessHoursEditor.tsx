import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { TextInput } from '@/components/ui/TextInput'
import { Touchable } from '@/components/ui/Touchable'
import { parseTime } from '@/lib/time-input'
import { useFontScale } from '@/theme/font-scale'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import type { DayForm } from './automations-form'

const TIME_TEXT_WIDTH = 46

interface BusinessHoursEditorProps {
  days: DayForm[]
  error?: string
  onChange: (days: DayForm[]) => void
}

export function BusinessHoursEditor({ days, error, onChange }: BusinessHoursEditorProps) {
  function replaceDay(changedDay: DayForm): void {
    onChange(days.map((day) => (day.weekday === changedDay.weekday ? changedDay : day)))
  }

  return (
    <View style={styles.editor}>
      <Text variant="label">Business hours</Text>
      <ErrorText message={error} />
      {days.map((day) => (
        <DayRow key={day.weekday} day={day} onChange={replaceDay} />
      ))}
    </View>
  )
}

function DayRow({ day, onChange }: { day: DayForm; onChange: (day: DayForm) => void }) {
  const opensAt = parseTime(day.opens_at)
  const closesAt = parseTime(day.closes_at)
  const closesNextDay = day.isOpen && opensAt !== null && closesAt !== null && closesAt <= opensAt
  return (
    <View style={styles.day}>
      <Touchable
        role="checkbox"
        aria-label={day.name}
        aria-checked={day.isOpen}
        onPress={() => onChange({ ...day, isOpen: !day.isOpen })}
        style={styles.checkbox}
      >
        <Icon
          icon={day.isOpen ? SquareCheck : Square}
          color={day.isOpen ? 'text' : 'textSecondary'}
        />
        <Text>{day.name}</Text>
      </Touchable>
      {day.isOpen ? (
        <View style={styles.times}>
          <TimeInput
            label={`${day.name} opens`}
            value={day.opens_at}
            onChange={(time) => onChange({ ...day, opens_at: time })}
          />
          <Text color="textSecondary">–</Text>
          <TimeInput
            label={`${day.name} closes`}
            value={day.closes_at}
            onChange={(time) => onChange({ ...day, closes_at: time })}
          />
        </View>
      ) : (
        <Text color="textSecondary">Closed</Text>
      )}
      {closesNextDay && (
        <Text variant="caption" color="warning" style={styles.note}>
          Closes at {closesAt} the next day
        </Text>
      )}
    </View>
  )
}

function TimeInput({
  label,
  value,
  onChange,
}: {
  label: string
  value: string
  onChange: (time: string) => void
}) {
  const { colors, getTint } = useTheme()
  const fontScale = useFontScale()
  return (
    <View style={[styles.timeFrame, { width: TIME_TEXT_WIDTH * fontScale + spacing.lg }]}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        style={[
          styles.timeInput,
          { backgroundColor: parseTime(value) ? colors.surfaceFill : getTint('error') },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs, padding: 14 },
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  checkbox: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  times: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // In a column, the input's `flex` would stretch its height on a phone.
  timeFrame: { flexDirection: 'row' },
  timeInput: { borderRadius: radius.control, textAlign: 'center' },
  note: { width: '100%', textAlign: 'right' },
})
