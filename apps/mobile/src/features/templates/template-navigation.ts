import { router } from 'expo-router'

export function openTemplateSheet(conversationId: string): void {
  router.navigate({ pathname: '/sheets/template', params: { conversationId } })
}
