import { usePrefetchQuery } from '@tanstack/react-query'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'

import type { ConversationResponse } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { openTemplateSheet } from '@/features/templates/template-navigation'
import { getTemplatesQuery } from '@/features/templates/templates-query'
import { getFirstName } from '@/lib/format/names'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

export function ClosedWindowPrompt({ conversation }: { conversation: ConversationResponse }) {
  // Saves the templates on the phone, so that the picker also works offline.
  usePrefetchQuery(getTemplatesQuery())
  const cause = conversation.last_customer_message_at
    ? 'last wrote over 24 hours ago'
    : 'has not written yet'
  return (
    <>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        weight="regular"
        color="textSecondary"
        isCentered
      >
        {getFirstName(conversation.contact.name)} {cause}. WhatsApp only allows an approved template
        until they reply.
      </Text>
      <Button
        label="Send template"
        icon={LayoutTemplate}
        onPress={() => openTemplateSheet(conversation.id)}
      />
    </>
  )
}
