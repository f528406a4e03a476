import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'

import type { ConversationResponse } from '@/api/generated'
import { SOURCE_APPEARANCES } from '@/components/common/conversation-appearance'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { CallContainer } from '@/features/calls/CallContainer'
import { ContactLink } from '@/features/contact/ContactLink'
import { useClockValue } from '@/lib/clock'
import { formatContactName } from '@/lib/format/names'
import { navigateBack } from '@/lib/navigation'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { ConversationMenu } from './ConversationMenu'
import { formatWindowStatus } from './reply-window'
import { useIsCompact } from './use-is-compact'

export function ConversationHeader({ conversation }: { conversation: ConversationResponse }) {
  const source = SOURCE_APPEARANCES[conversation.source]
  const windowStatus = useClockValue((now) => formatWindowStatus(conversation, now))
  const isCompact = useIsCompact()
  const sourceLabel = isCompact && windowStatus ? null : source.label
  const subtitle = [sourceLabel, windowStatus].filter(Boolean).join(' · ')
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <ContactLink contactId={conversation.contact_id} style={styles.titles}>
        <Text
          role="heading"
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          weight="semibold"
          numberOfLines={1}
          style={styles.text}
        >
          {formatContactName(conversation.contact.name)}
        </Text>
        <View style={styles.subtitle}>
          <Icon icon={source.icon} color={source.color} size={13} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
          >
            {subtitle.charAt(0).toUpperCase() + subtitle.slice(1)}
          </Text>
        </View>
      </ContactLink>
      <CallContainer conversation={conversation} />
      <ConversationMenu conversation={conversation} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, textAlign: 'left' },
})
