import { formatFileSize, MEGABYTE } from '../lib/format'
import { UNREADABLE_FILE_TEXT, UNSUPPORTED_FILE_TEXT } from './failures'

export type PreparedAttachment = { file: File; error?: never } | { file?: never; error: string }

const FILE_EXTENSIONS = ['.mp4', '.pdf', '.doc', '.docx', '.xls', '.xlsx', '.txt']
const PHOTO_MIMES = ['image/jpeg', 'image/png']
const MAX_PHOTO_SIZE_BYTES = 5 * MEGABYTE
const MAX_PHOTO_PIXEL_COUNT = 25_000_000
const CONVERTED_PHOTO_PIXEL_COUNT = 5_000_000
const JPEG_QUALITY = 0.85

export const ACCEPTED_FILE_TYPES = ['image/*', ...FILE_EXTENSIONS].join(',')

async function convertToJpeg(bitmap: ImageBitmap, fileName: string): Promise<File> {
  const scale = Math.min(1, Math.sqrt(CONVERTED_PHOTO_PIXEL_COUNT / (bitmap.width * bitmap.height)))
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale)
  const context = canvas.getContext('2d')
  if (!context) throw new Error('canvas has no 2d context')
  // JPEG has no alpha channel, so transparent pixels would become black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
  return new File([blob], `${fileName.replace(/\.\w+$/, '')}.jpg`, { type: blob.type })
}

/** Converts a photo that the server would refuse for its format, size or resolution. */
async function preparePhoto(file: File): Promise<PreparedAttachment> {
  try {
    const bitmap = await createImageBitmap(file)
    const isAccepted =
      PHOTO_MIMES.includes(file.type) &&
      file.size <= MAX_PHOTO_SIZE_BYTES &&
      bitmap.width * bitmap.height <= MAX_PHOTO_PIXEL_COUNT
    return { file: isAccepted ? file : await convertToJpeg(bitmap, file.name) }
  } catch {
    return { error: 'This photo can’t be opened. Send it as a JPEG or PNG.' }
  }
}

export async function prepareAttachment(
  file: File,
  maxSizeBytes: number,
): Promise<PreparedAttachment> {
  if (file.size === 0) return { error: UNREADABLE_FILE_TEXT }
  if (file.type.startsWith('image/')) return preparePhoto(file)
  if (!FILE_EXTENSIONS.some((extension) => file.name.toLowerCase().endsWith(extension))) {
    return { error: UNSUPPORTED_FILE_TEXT }
  }
  if (file.size > maxSizeBytes) {
    return { error: `Files can be up to ${formatFileSize(maxSizeBytes)}.` }
  }
  return { file }
}
