import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak each new `message`. `aria-live` works only on a View on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
