import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { springConfig } from '@/theme/tokens'

import { clampOffsets, IDENTITY_TRANSFORM, zoomAtPoint, type ZoomLayout } from './zoom-transform'

const DOUBLE_TAP_SCALE = 2.5
const DISMISS_DISTANCE = 120

/** Pinch and double tap zoom; a drag pans a zoomed photo, and dismisses an unzoomed one. */
export function useZoom(layout: ZoomLayout, onDismiss: () => void) {
  const transform = useSharedValue(IDENTITY_TRANSFORM)

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomAtPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, layout))
  })

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      const movedTransform = { scale, x: x + changeX, y: y + changeY }
      transform.set(scale > 1 ? clampOffsets(movedTransform, layout) : { ...movedTransform, x: 0 })
    })
    .onEnd(() => {
      const { scale, y } = transform.get()
      if (scale > 1) return
      if (Math.abs(y) > DISMISS_DISTANCE) scheduleOnRN(onDismiss)
      else transform.set(withSpring({ ...IDENTITY_TRANSFORM }, springConfig))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((point) => {
      const factor = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
      const target = zoomAtPoint(IDENTITY_TRANSFORM, factor, point, layout)
      transform.set(withSpring({ ...target }, springConfig))
    })

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle }
}
