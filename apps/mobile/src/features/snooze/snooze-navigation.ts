import { router } from 'expo-router'

export function openSnoozeSheet(conversationId: string): void {
  router.navigate({ pathname: '/sheets/snooze', params: { conversationId } })
}
