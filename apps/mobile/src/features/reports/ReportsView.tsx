import ChartColumn from 'lucide-react-native/icons/chart-column'
import { StyleSheet, View } from 'react-native'

import type { ReportSummary } from '@/api/generated'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/theme/font-scale'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { ConversationChart } from './ConversationChart'
import { formatMedian, formatMemberFigures, formatShare, type IntervalUnit } from './report-format'

interface ReportsViewProps {
  summary: ReportSummary
  intervalUnit: IntervalUnit
}

export function ReportsView({ summary, intervalUnit }: ReportsViewProps) {
  const figures = [
    summary.assistant_share,
    summary.median_first_reply_seconds,
    summary.median_time_to_close_seconds,
  ]
  if (figures.every((figure) => figure === null)) {
    return (
      <EmptyState
        icon={ChartColumn}
        message="No conversations in this period. Figures appear as chats arrive."
      />
    )
  }
  return (
    <>
      <View style={styles.figures}>
        <FigureCard label="Conversations" value={summary.conversation_count.toLocaleString('en')} />
        <FigureCard label="Handled by assistant" value={formatShare(summary.assistant_share)} />
        <FigureCard
          label="First reply, median"
          value={formatMedian(summary.median_first_reply_seconds)}
        />
        <FigureCard
          label="Time to close, median"
          value={formatMedian(summary.median_time_to_close_seconds)}
        />
      </View>
      <ConversationChart
        key={summary.intervals.length}
        intervals={summary.intervals}
        unit={intervalUnit}
      />
      <ListGroup title="Team" footer="Chats closed, and median first reply.">
        {summary.members.map((member) => (
          <ListRow
            key={member.member_id}
            title={member.display_name}
            value={formatMemberFigures(member)}
          />
        ))}
      </ListGroup>
    </>
  )
}

function FigureCard({ label, value }: { label: string; value: string }) {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[
        styles.card,
        isLargeText && styles.fullWidth,
        { backgroundColor: colors.surface, borderColor: colors.separator },
      ]}
    >
      <Text variant="label" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text variant="sheetTitle" isNumeric>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: -spacing.sm },
  fullWidth: { flexBasis: '100%' },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.group,
  },
})
