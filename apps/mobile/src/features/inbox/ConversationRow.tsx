import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { Pressable, StyleSheet, View } from 'react-native'

import type { InboxConversation } from '@/api/generated'
import {
  MODE_APPEARANCES,
  SOURCE_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/components/common/conversation-appearance'
import { Avatar } from '@/components/ui/Avatar'
import { CountBadge } from '@/components/ui/CountBadge'
import { Icon } from '@/components/ui/Icon'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { formatWindowWarning } from '@/features/conversation/reply-window'
import { useClockValue } from '@/lib/clock'
import { formatActivityTime } from '@/lib/format/dates'
import { formatContactName } from '@/lib/format/names'
import { useTheme } from '@/theme/theme-context'
import { spacing } from '@/theme/tokens'

import { describeConversation, formatPreview, formatWaitTime } from './conversation-summary'
import { HighlightedSnippet } from './HighlightedSnippet'
import type { SwipeAction } from './SwipeableRow'

interface ConversationRowProps {
  conversation: InboxConversation
  memberId: string
  isWaitTimeShown: boolean
  /** The swipe actions, which screen readers offer by name. */
  actions: SwipeAction[]
  onPress: () => void
}

export function ConversationRow({
  conversation,
  memberId,
  isWaitTimeShown,
  actions,
  onPress,
}: ConversationRowProps) {
  const { colors } = useTheme()
  const time = useClockValue((now) =>
    isWaitTimeShown && conversation.awaiting_reply_since
      ? formatWaitTime(conversation.awaiting_reply_since, now)
      : formatActivityTime(conversation.last_message_at, now),
  )
  const windowWarning = useClockValue((now) => formatWindowWarning(conversation, now))
  const source = SOURCE_APPEARANCES[conversation.source]
  const isUnread = conversation.unread_count > 0
  const match = conversation.search_match

  return (
    <Pressable
      role="button"
      aria-label={describeConversation(conversation, memberId, time)}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger()
      }
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? colors.background : colors.surface },
      ]}
    >
      <Avatar
        name={conversation.contact.name}
        badge={<Icon icon={source.icon} color={source.color} size={14} />}
      />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            weight={isUnread ? 'semibold' : 'medium'}
            numberOfLines={1}
            style={styles.text}
          >
            {match?.field === 'name' ? (
              <HighlightedSnippet {...match} />
            ) : (
              formatContactName(conversation.contact.name)
            )}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'unread' : 'textSecondary'}
            isNumeric
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={isUnread ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
            {match && match.field !== 'name' ? (
              <HighlightedSnippet {...match} />
            ) : (
              formatPreview(conversation, memberId)
            )}
          </Text>
          <CountBadge count={conversation.unread_count} />
        </View>
        <View style={[styles.line, styles.footer]}>
          <View style={styles.tags}>
            <Tag {...STATUS_APPEARANCES[conversation.status]} />
            <Tag {...MODE_APPEARANCES[conversation.mode]} />
            {conversation.snoozed_until && <Tag label="Snoozed" icon={AlarmClock} />}
            {windowWarning && <Tag label={windowWarning} icon={Clock} color="warning" />}
            {conversation.has_failed_delivery && (
              <Tag label="Not sent" icon={CircleAlert} color="error" />
            )}
          </View>
          {conversation.assignee_name ? (
            <Avatar
              name={conversation.assignee_name}
              size={22}
              isInverted={conversation.assignee_member_id === memberId}
            />
          ) : (
            <View style={[styles.unassigned, { borderColor: colors.textDisabled }]} />
          )}
        </View>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, textAlign: 'left' },
  footer: { alignItems: 'flex-start', marginTop: spacing.xs },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  unassigned: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderStyle: 'dashed' },
})
