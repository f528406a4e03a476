import { router } from 'expo-router'
import { Keyboard } from 'react-native'

export function openSnoozeSheet(conversationId: string): void {
  Keyboard.dismiss()
  router.navigate({ pathname: '/sheets/snooze', params: { conversationId } })
}
