import { router } from 'expo-router'

export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function openConversation(conversationId: string): void {
  router.navigate({ pathname: '/conversations/[conversationId]', params: { conversationId } })
}
