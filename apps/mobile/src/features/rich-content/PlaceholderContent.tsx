import EyeOff from 'lucide-react-native/icons/eye-off'

import type { MessageResponse } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'

import { BubbleNotice } from './BubbleNotice'

export function PlaceholderContent({ message }: { message: MessageResponse }) {
  const { secondaryColor } = useBubbleAppearance()
  return (
    <>
      <BubbleNotice icon={EyeOff} text={message.body} variant="body" />
      {message.sender === 'customer' && (
        <Text variant="caption" color={secondaryColor}>
          Ask them to send it another way.
        </Text>
      )}
    </>
  )
}
