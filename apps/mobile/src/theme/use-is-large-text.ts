import { useWindowDimensions } from 'react-native'

const MAX_REGULAR_FONT_SCALE = 1.4

/** Whether the text size setting leaves too little width for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
