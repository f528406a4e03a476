import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type {
  ConversationMode,
  ConversationResponse,
  ConversationStatus,
  ConversationUpdate,
} from '@/api/generated'
import { MODE_APPEARANCES, STATUS_APPEARANCES } from '@/components/common/conversation-appearance'
import { Chip } from '@/components/ui/Chip'
import { Dot } from '@/components/ui/Dot'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl'
import { AssigneeChip } from '@/features/assign/AssigneeChip'
import { spacing } from '@/theme/tokens'

import { useIsCompact } from './use-is-compact'

const STATUSES: ConversationStatus[] = ['open', 'in_progress', 'closed']
const MODE_SEGMENTS: Segment<ConversationMode>[] = [
  { value: 'bot', ...MODE_APPEARANCES.bot, selectedColor: 'assistant' },
  { value: 'human', ...MODE_APPEARANCES.human },
]
const COMPACT_MODE_SEGMENTS = MODE_SEGMENTS.map((segment) => ({ ...segment, icon: undefined }))

interface ConversationToolbarProps {
  conversation: ConversationResponse
  onUpdate: (update: ConversationUpdate) => void
}

export function ConversationToolbar({ conversation, onUpdate }: ConversationToolbarProps) {
  const [isStatusMenuOpen, setIsStatusMenuOpen] = useState(false)
  const isCompact = useIsCompact()
  const currentStatus = STATUS_APPEARANCES[conversation.status]
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label="Mode"
        segments={isCompact ? COMPACT_MODE_SEGMENTS : MODE_SEGMENTS}
        value={conversation.mode}
        isContentSized
        onChange={(mode) => onUpdate({ mode })}
      />
      <Chip
        label={currentStatus.label}
        accessibilityLabel={`Status: ${currentStatus.label}`}
        leading={<Dot color={currentStatus.dotColor} />}
        hasMenu
        onPress={() => setIsStatusMenuOpen(true)}
      />
      <AssigneeChip conversation={conversation} isLabelHidden={isCompact} />
      <MenuSheet
        title="Status"
        isOpen={isStatusMenuOpen}
        onClose={() => setIsStatusMenuOpen(false)}
        items={STATUSES.map((status) => ({
          title: STATUS_APPEARANCES[status].label,
          leading: <Dot color={STATUS_APPEARANCES[status].dotColor} size={10} />,
          isChecked: status === conversation.status,
          onSelect: () => onUpdate({ status }),
        }))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
})
