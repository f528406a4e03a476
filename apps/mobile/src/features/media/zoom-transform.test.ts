import { clampOffsets, IDENTITY_TRANSFORM, zoomAtPoint } from './zoom-transform'

const layout = { viewport: { width: 400, height: 800 }, aspectRatio: 1 }

it('keeps the focal point in place while zooming', () => {
  const transform = zoomAtPoint(IDENTITY_TRANSFORM, 3, { x: 300, y: 450 }, layout)

  expect(transform).toEqual({ scale: 3, x: -200, y: -100 })
})

it.each([
  [0.2, 1],
  [20, 6],
])('limits a zoom factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(zoomAtPoint(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, layout).scale).toBe(expectedScale)
})

it('stops a drag at the edges of the photo', () => {
  expect(clampOffsets({ scale: 3, x: 900, y: -900 }, layout)).toEqual({ scale: 3, x: 400, y: -200 })
})
