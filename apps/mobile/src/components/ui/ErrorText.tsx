import { useAnnouncement } from '@/lib/use-announcement'

import { Text } from './Text'

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message?: string | null }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="label" weight="regular" color="error">
      {message}
    </Text>
  )
}
