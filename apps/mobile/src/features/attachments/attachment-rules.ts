import { formatFileSize, getFileExtension, MEGABYTE } from '@/lib/format/files'

export type AttachmentType = 'image' | 'video' | 'document'

export interface PickedFile {
  uri: string
  name: string
  mime: string | undefined
  width: number | null
  height: number | null
}

export interface Attachment extends PickedFile {
  type: AttachmentType
  sizeBytes: number
}

export const MAX_CAPTION_LENGTH = 1024
export const SUPPORTED_TYPES_TEXT =
  'You can send JPEG or PNG photos, MP4 videos, and PDF, Word, Excel or text documents.'

const MAX_MEGAPIXELS = 25
const SIZE_LIMITS: Record<AttachmentType, { label: string; maxSizeBytes: number }> = {
  image: { label: 'Photos', maxSizeBytes: 5 * MEGABYTE },
  video: { label: 'Videos', maxSizeBytes: 16 * MEGABYTE },
  document: { label: 'Documents', maxSizeBytes: 100 * MEGABYTE },
}

interface FileFormat {
  mime: string
  extensions: string[]
  type: AttachmentType
  requiresJpegEncoding?: boolean
}

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument'
export const FILE_FORMATS: FileFormat[] = [
  { mime: 'image/jpeg', extensions: ['jpg', 'jpeg'], type: 'image' },
  { mime: 'image/png', extensions: ['png'], type: 'image' },
  { mime: 'image/heic', extensions: ['heic'], type: 'image', requiresJpegEncoding: true },
  { mime: 'image/heif', extensions: ['heif'], type: 'image', requiresJpegEncoding: true },
  { mime: 'image/webp', extensions: ['webp'], type: 'image', requiresJpegEncoding: true },
  { mime: 'video/mp4', extensions: ['mp4'], type: 'video' },
  { mime: 'application/pdf', extensions: ['pdf'], type: 'document' },
  { mime: 'application/msword', extensions: ['doc'], type: 'document' },
  {
    mime: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
    extensions: ['docx'],
    type: 'document',
  },
  { mime: 'application/vnd.ms-excel', extensions: ['xls'], type: 'document' },
  { mime: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`, extensions: ['xlsx'], type: 'document' },
  { mime: 'text/plain', extensions: ['txt'], type: 'document' },
]

/** Some file providers report no MIME type or a generic one, so the extension is the fallback. */
export function findFileFormat({ mime, name }: Pick<PickedFile, 'mime' | 'name'>) {
  return (
    FILE_FORMATS.find((format) => format.mime === mime) ??
    FILE_FORMATS.find((format) => format.extensions.includes(getFileExtension(name)))
  )
}

/** Returns the limit that `attachment` exceeds, in the user's words, or null. */
export function describeExceededLimit({
  type,
  sizeBytes,
  width,
  height,
}: Pick<Attachment, 'type' | 'sizeBytes' | 'width' | 'height'>): string | null {
  const { label, maxSizeBytes } = SIZE_LIMITS[type]
  if (sizeBytes > maxSizeBytes) {
    const limit = formatFileSize(maxSizeBytes)
    return `${label} can be up to ${limit}. This one is ${formatFileSize(sizeBytes)}.`
  }
  if (width && height && width * height > MAX_MEGAPIXELS * 1_000_000) {
    return `${label} can be up to ${MAX_MEGAPIXELS} megapixels.`
  }
  return null
}
