import { useRef } from 'react'
import { Platform } from 'react-native'

/**
 * Runs an action after a closing `Sheet` is gone, because iOS ignores a request to present or
 * dismiss a modal while another is closing. Pass `runDeferredAction` as the sheet's `onDismiss`.
 */
export function useDeferredAction() {
  const deferredAction = useRef<(() => void) | null>(null)

  function deferAction(action: () => void): void {
    if (Platform.OS === 'ios') deferredAction.current = action
    else action()
  }

  function runDeferredAction(): void {
    deferredAction.current?.()
    deferredAction.current = null
  }

  return { deferAction, runDeferredAction }
}
