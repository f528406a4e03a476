import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 375

/** Whether a narrow screen or large text leaves no room for the header's full labels. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
