import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { clamp } from 'react-native-reanimated'

import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { MEDIA_CONTENT_WIDTH } from './media-layout'

const WIDTH = MEDIA_CONTENT_WIDTH + 2 * spacing.sm
const MIN_HEIGHT = 112
const MAX_HEIGHT = 300
const DEFAULT_ASPECT_RATIO = 4 / 3

interface ThumbnailFrameProps extends PropsWithChildren {
  dimensions: { width: number | null; height: number | null }
}

/** Reserves a picture's space before it loads, so that the list does not jump. */
export function ThumbnailFrame({ dimensions: { width, height }, children }: ThumbnailFrameProps) {
  const { getTint } = useTheme()
  const { textColor } = useBubbleAppearance()
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO
  const minHeight = clamp(Math.round(WIDTH / aspectRatio), MIN_HEIGHT, MAX_HEIGHT)
  return (
    <View style={[styles.frame, { minHeight, backgroundColor: getTint(textColor) }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    minWidth: WIDTH,
    // A picture sits closer to the bubble's edge than text does.
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
})
