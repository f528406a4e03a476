import type { ConversationResponse } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { getFirstName } from '@/lib/format/names'

export function ClosedWindowPrompt({ conversation }: { conversation: ConversationResponse }) {
  const cause = conversation.last_customer_message_at
    ? 'last wrote over 24 hours ago'
    : 'has not written yet'
  return (
    <Text variant="label" weight="regular" color="textSecondary" isCentered>
      {getFirstName(conversation.contact.name)} {cause}. WhatsApp only allows an approved template
      until they reply.
    </Text>
  )
}
