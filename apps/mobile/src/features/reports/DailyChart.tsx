import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import type { DayReport } from '@/api/generated'
import { Dot } from '@/components/ui/Dot'
import { ListGroup } from '@/components/ui/ListGroup'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, spacing } from '@/theme/tokens'

const CHART_HEIGHT = 132
const COUNT_LABEL_HEIGHT = 28
const MAX_LABEL_SCALE = 1.3
const MAX_LABELED_DAY_COUNT = 7

function countConversations(day: DayReport): number {
  return day.assistant_count + day.team_count
}

function describeDay(day: DayReport): string {
  return `${format(parseISO(day.date), 'EEE d MMM')}: ${day.assistant_count} by the assistant, ${day.team_count} by the team`
}

export function DailyChart({ days }: { days: DayReport[] }) {
  const [selectedDate, setSelectedDate] = useState<string | null>(null)
  const describedDay = days.find((day) => day.date === selectedDate) ?? days.at(-1)
  const maxCount = Math.max(1, ...days.map(countConversations))
  const isDense = days.length > MAX_LABELED_DAY_COUNT
  const labeledDays = isDense
    ? days.filter((_, index) => index === 0 || index === days.length - 1)
    : days

  return (
    <ListGroup
      title="Per day"
      titleAccessory={
        <>
          <LegendItem color="assistant" label="Assistant" />
          <LegendItem color="text" label="Team" />
        </>
      }
      footer={describedDay && describeDay(describedDay)}
    >
      <View style={styles.chart}>
        <View style={styles.columns}>
          {days.map((day) => (
            <Pressable
              key={day.date}
              role="button"
              aria-label={describeDay(day)}
              onPress={() => setSelectedDate(day.date === selectedDate ? null : day.date)}
              style={[
                styles.column,
                isDense && styles.denseColumn,
                selectedDate !== null && day.date !== selectedDate && styles.dimmed,
              ]}
            >
              {!isDense && (
                <Text
                  variant="caption"
                  weight="medium"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  isCentered
                  isNumeric
                >
                  {countConversations(day)}
                </Text>
              )}
              <Bar color="text" share={day.team_count / maxCount} />
              <Bar color="assistant" share={day.assistant_count / maxCount} />
            </Pressable>
          ))}
        </View>
        <View aria-hidden style={styles.labels}>
          {labeledDays.map((day) => (
            <Text
              key={day.date}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              isCentered
              style={!isDense && styles.dayLabel}
            >
              {format(parseISO(day.date), isDense ? 'd MMM' : 'EEE')}
            </Text>
          ))}
        </View>
      </View>
    </ListGroup>
  )
}

function Bar({ color, share }: { color: ColorName; share: number }) {
  const { colors } = useTheme()
  if (share === 0) return null
  return (
    <View style={[styles.bar, { height: share * CHART_HEIGHT, backgroundColor: colors[color] }]} />
  )
}

function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <View style={styles.legendItem}>
      <Dot color={color} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingHorizontal: 10, paddingTop: spacing.sm, paddingBottom: 14 },
  columns: {
    height: CHART_HEIGHT + COUNT_LABEL_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  column: { flex: 1, maxWidth: 80, justifyContent: 'flex-end', gap: 2, paddingHorizontal: 5 },
  denseColumn: { paddingHorizontal: 1.5 },
  dimmed: { opacity: 0.35 },
  bar: { minHeight: 2, borderRadius: 4 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.xs,
  },
  dayLabel: { flex: 1 },
})
