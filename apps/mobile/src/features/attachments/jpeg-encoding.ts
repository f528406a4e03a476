import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import type { PickedFile } from './attachment-rules'

// These keep a photo under the 5 MB limit, and above the 1,600 pixels that WhatsApp displays.
const MAX_EDGE_PIXELS = 2048
const JPEG_QUALITY = 0.8

/** The result is upright, because decoding applies the EXIF orientation to the pixels. */
export async function encodeAsJpeg(photo: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri)
  const original = await context.renderAsync()
  const longerEdge = original.width >= original.height ? 'width' : 'height'
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_EDGE_PIXELS) })
  const resized = await context.renderAsync()
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  // A decoded photo holds tens of megabytes of native memory until it is released.
  for (const nativeObject of [context, original, resized]) nativeObject.release()
  return { uri, width, height, name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' }
}
