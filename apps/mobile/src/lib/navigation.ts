import { router } from 'expo-router'

export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** With `messageId`, the chat opens at that message and highlights it. */
export function openConversation(conversationId: string, messageId?: string): void {
  router.navigate({
    pathname: '/conversations/[conversationId]',
    params: { conversationId, messageId },
  })
}
