import { Text } from '@/components/ui/Text'

import { useBubbleAppearance } from './bubble-appearance'

export function MessageText({ text }: { text: string }) {
  const { textColor } = useBubbleAppearance()
  if (text === '') return null
  return <Text color={textColor}>{text}</Text>
}
