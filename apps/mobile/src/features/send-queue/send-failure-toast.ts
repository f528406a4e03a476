import { AccessibilityInfo } from 'react-native'

import { showToast } from '@/components/ui/toast-store'
import { getConversationQuery } from '@/features/conversation/conversation-cache'
import { getMessagesQuery } from '@/features/messages/message-cache'
import { getFirstName } from '@/lib/format/names'
import { openConversation } from '@/lib/navigation'
import { queryClient } from '@/lib/query/query-client'

/** An open chat shows the failure under the bubble, so it gets only an announcement. */
export function showSendFailureToast(conversationId: string): void {
  const { queryKey } = getMessagesQuery(conversationId)
  if (queryClient.getQueryCache().find({ queryKey })?.isActive()) {
    AccessibilityInfo.announceForAccessibility('Your message was not sent.')
    return
  }
  const conversation = queryClient.getQueryData(getConversationQuery(conversationId).queryKey)
  const recipientName = conversation ? getFirstName(conversation.contact.name) : 'a customer'
  showToast(`A message in the chat with ${recipientName} was not sent.`, {
    label: 'Open',
    onPress: () => openConversation(conversationId),
  })
}
