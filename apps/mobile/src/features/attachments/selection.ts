import type { FileServices } from '@/lib/services/file-services'

import {
  type Attachment,
  describeExceededLimit,
  findFileFormat,
  type PickedFile,
  SUPPORTED_TYPES_TEXT,
} from './attachment-rules'
import { encodeAsJpeg } from './jpeg-encoding'
import { type AttachmentSource, PICKERS } from './pickers'

export interface Refusal {
  status: 'refused'
  title: string
  message: string
  isPermissionDenied?: boolean
  oversizedPhoto?: PickedFile
}

export type Selection = { status: 'ready'; attachment: Attachment } | Refusal

export const UNREADABLE_FILE_REFUSAL: Refusal = {
  status: 'refused',
  title: 'Can’t attach this file',
  message: 'It is empty or could not be opened. Try again, or choose another.',
}

async function validateFile(files: FileServices, file: PickedFile): Promise<Selection> {
  const format = findFileFormat(file)
  if (!format) {
    return { status: 'refused', title: 'Can’t send this file', message: SUPPORTED_TYPES_TEXT }
  }
  const attachment = { ...file, type: format.type, sizeBytes: await files.getFileSize(file.uri) }
  if (attachment.sizeBytes === 0) return UNREADABLE_FILE_REFUSAL
  const message = describeExceededLimit(attachment)
  if (message === null) return { status: 'ready', attachment }
  const oversizedPhoto = format.type === 'image' ? file : undefined
  return { status: 'refused', title: 'Too large to send', message, oversizedPhoto }
}

export async function selectJpegCopy(files: FileServices, photo: PickedFile): Promise<Selection> {
  return validateFile(files, await encodeAsJpeg(photo))
}

/** Resolves to null when the user cancels. */
export async function selectAttachment(
  files: FileServices,
  source: AttachmentSource,
): Promise<Selection | null> {
  const { permission, pickFile } = PICKERS[source]
  if (permission && !(await files.requestPermission(permission.name)).granted) {
    const { title, message } = permission
    return { status: 'refused', title, message, isPermissionDenied: true }
  }
  const file = await pickFile()
  if (!file) return null
  const requiresEncoding = source === 'camera' || findFileFormat(file)?.requiresJpegEncoding
  return requiresEncoding ? selectJpegCopy(files, file) : validateFile(files, file)
}
