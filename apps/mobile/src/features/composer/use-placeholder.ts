import { useWindowDimensions } from 'react-native'

import { getFirstName } from '@/lib/format/names'
import { typography } from '@/theme/tokens'

// The margins and the three buttons beside the input.
const RESERVED_WIDTH = 166
const AVERAGE_CHARACTER_WIDTH = 0.52 * typography.body.fontSize

/** Names the contact only if the name is likely to fit on the input's first line. */
export function usePlaceholder(contactName: string): string {
  const { width, fontScale } = useWindowDimensions()
  const placeholder = `Reply to ${getFirstName(contactName)}`
  const estimatedWidth = placeholder.length * AVERAGE_CHARACTER_WIDTH * fontScale
  return estimatedWidth <= width - RESERVED_WIDTH ? placeholder : 'Reply'
}
