import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Text } from './Text'

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null
  return (
    <Text role="alert" variant="label" weight="regular" color="error">
      {message}
    </Text>
  )
}
