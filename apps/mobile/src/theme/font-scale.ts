import { useWindowDimensions } from 'react-native'

import { MAX_FONT_SCALE } from './tokens'

const MAX_REGULAR_FONT_SCALE = 1.4

/** The factor by which body text is enlarged. The phone's setting can exceed it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

/** Whether the text size setting leaves too little width for two texts side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE
}
