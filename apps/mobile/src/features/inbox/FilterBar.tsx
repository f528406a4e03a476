import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import {
  MODE_APPEARANCES,
  SOURCE_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/components/common/conversation-appearance'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { formatBadgeCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { FilterMenuChip } from './FilterMenuChip'
import { hasActiveFilter, type InboxFilters } from './inbox-filters'
import { useInboxCounts } from './use-inbox-counts'

interface FilterBarProps {
  filters: InboxFilters
  onChange: (filters: InboxFilters) => void
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { colors } = useTheme()
  const waitingCount = useInboxCounts()?.awaiting_reply_count
  const waitingBadge = waitingCount ? formatBadgeCount(waitingCount) : undefined

  function toggleFilter(name: 'assigned_to_me' | 'awaiting_reply'): void {
    // Undefined instead of false, so that the query key equals that of the list without the filter.
    onChange({ ...filters, [name]: filters[name] ? undefined : true })
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          label="Mine"
          isSelected={filters.assigned_to_me}
          onPress={() => toggleFilter('assigned_to_me')}
        />
        <Chip
          label="Waiting"
          accessibilityLabel={waitingBadge && `Waiting ${waitingBadge}`}
          trailing={
            waitingBadge && (
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                weight="semibold"
                color={filters.awaiting_reply ? 'textInverse' : 'unread'}
                isNumeric
              >
                {waitingBadge}
              </Text>
            )
          }
          isSelected={filters.awaiting_reply}
          onPress={() => toggleFilter('awaiting_reply')}
        />
        <FilterMenuChip
          title="Source"
          appearances={SOURCE_APPEARANCES}
          value={filters.source}
          onChange={(source) => onChange({ ...filters, source })}
        />
        <FilterMenuChip
          title="Status"
          appearances={STATUS_APPEARANCES}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        <FilterMenuChip
          title="Mode"
          appearances={MODE_APPEARANCES}
          value={filters.mode}
          onChange={(mode) => onChange({ ...filters, mode })}
        />
      </ChipRow>
      {hasActiveFilter(filters) && (
        <View style={styles.clearButton}>
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
          <IconButton icon={X} label="Clear filters" onPress={() => onChange({})} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  clearButton: { flexDirection: 'row', paddingRight: spacing.xs },
  // Marks the edge behind which the chips scroll.
  divider: { width: 1, marginVertical: 2 },
})
