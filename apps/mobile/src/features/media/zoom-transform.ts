import { clamp } from 'react-native-reanimated'

const MAX_SCALE = 6

export interface ZoomLayout {
  viewport: { width: number; height: number }
  aspectRatio: number
}

/** `x` and `y` offset the photo's centre from the viewport's centre. */
export interface ZoomTransform {
  scale: number
  x: number
  y: number
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 }

/** Limits the offsets so that no edge of the photo can be dragged into the viewport. */
export function clampOffsets(
  { scale, x, y }: ZoomTransform,
  { viewport, aspectRatio }: ZoomLayout,
): ZoomTransform {
  'worklet'
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale
  const maxX = Math.max(0, (photoWidth - viewport.width) / 2)
  const maxY = Math.max(0, (photoWidth / aspectRatio - viewport.height) / 2)
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
}

/** Multiplies the scale by `factor`, keeping the part of the photo at `focalPoint` in place. */
export function zoomAtPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  layout: ZoomLayout,
): ZoomTransform {
  'worklet'
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE)
  const appliedFactor = scale / transform.scale
  const focalX = focalPoint.x - layout.viewport.width / 2
  const focalY = focalPoint.y - layout.viewport.height / 2
  const x = focalX - (focalX - transform.x) * appliedFactor
  const y = focalY - (focalY - transform.y) * appliedFactor
  return clampOffsets({ scale, x, y }, layout)
}
