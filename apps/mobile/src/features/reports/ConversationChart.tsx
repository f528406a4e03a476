import { format } from 'date-fns/format'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import type { IntervalReport } from '@/api/generated'
import { Dot } from '@/components/ui/Dot'
import { ListGroup } from '@/components/ui/ListGroup'
import { Text } from '@/components/ui/Text'
import { formatCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, spacing } from '@/theme/tokens'

import { describeInterval, formatInterval, type IntervalUnit } from './report-format'

const CHART_HEIGHT = 132
const COUNT_LABEL_HEIGHT = 28
const MAX_LABEL_SCALE = 1.3
const MAX_LABELED_INTERVAL_COUNT = 7
const DENSE_GROUP_SIZE = 6

function countConversations(interval: IntervalReport): number {
  return interval.assistant_count + interval.team_count
}

interface ConversationChartProps {
  intervals: IntervalReport[]
  unit: IntervalUnit
}

export function ConversationChart({ intervals, unit }: ConversationChartProps) {
  const { colors } = useTheme()
  const [selectedStart, setSelectedStart] = useState<string | null>(null)
  const maxCount = Math.max(...intervals.map(countConversations))
  const selectedInterval = intervals.find(({ starts_at }) => starts_at === selectedStart)
  const busiestInterval = intervals.find((interval) => countConversations(interval) === maxCount)
  const isDense = intervals.length > MAX_LABELED_INTERVAL_COUNT

  function getFooter(): string | undefined {
    if (selectedInterval) return describeInterval(selectedInterval, unit)
    if (!busiestInterval || maxCount === 0) return undefined
    return `Busiest: ${formatInterval(busiestInterval.starts_at, unit)}, with ${formatCount(maxCount, 'conversation')}`
  }

  return (
    <ListGroup
      title={`Per ${unit}`}
      titleAccessory={
        <View style={styles.legend}>
          <LegendItem color="assistant" label="Assistant" />
          <LegendItem color="text" label="Team" />
        </View>
      }
      footer={getFooter()}
    >
      <View style={styles.chart}>
        <View style={styles.columns}>
          {intervals.map((interval) => (
            <Pressable
              key={interval.starts_at}
              role="button"
              aria-label={describeInterval(interval, unit)}
              onPress={() =>
                setSelectedStart(interval === selectedInterval ? null : interval.starts_at)
              }
              style={[
                styles.column,
                isDense && styles.denseColumn,
                selectedInterval && interval !== selectedInterval && styles.dimmed,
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
                  {countConversations(interval)}
                </Text>
              )}
              <Bar color="text" count={interval.team_count} maxCount={maxCount} />
              <Bar color="assistant" count={interval.assistant_count} maxCount={maxCount} />
              {countConversations(interval) === 0 && (
                <View style={[styles.bar, { backgroundColor: colors.border }]} />
              )}
            </Pressable>
          ))}
        </View>
        <AxisLabels intervals={intervals} unit={unit} />
      </View>
    </ListGroup>
  )
}

/** A label spans a group of columns. With several columns per group, it marks the first. */
function AxisLabels({ intervals, unit }: ConversationChartProps) {
  const isDense = intervals.length > MAX_LABELED_INTERVAL_COUNT
  const groupSize = isDense ? DENSE_GROUP_SIZE : 1
  const dayPattern = isDense ? 'd MMM' : 'EEE'
  // Rounding gives the 25th hour of a clock change no label of its own.
  const labeledIntervals = intervals
    .filter((_, index) => index % groupSize === 0)
    .slice(0, Math.round(intervals.length / groupSize))
  return (
    <View aria-hidden style={styles.labels}>
      {labeledIntervals.map(({ starts_at }) => (
        <Text
          key={starts_at}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          numberOfLines={1}
          isCentered={!isDense}
          style={styles.label}
        >
          {format(starts_at, unit === 'hour' ? 'H:mm' : dayPattern)}
        </Text>
      ))}
    </View>
  )
}

function Bar({ color, count, maxCount }: { color: ColorName; count: number; maxCount: number }) {
  const { colors } = useTheme()
  if (count === 0) return null
  const height = (count / maxCount) * CHART_HEIGHT
  return <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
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
  },
  column: { flex: 1, justifyContent: 'flex-end', gap: 2, paddingHorizontal: 5 },
  denseColumn: { paddingHorizontal: 1.5 },
  dimmed: { opacity: 0.35 },
  bar: { minHeight: 2, borderRadius: 4 },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
  legend: { flexDirection: 'row', gap: spacing.md },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
})
