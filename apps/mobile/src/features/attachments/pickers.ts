import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'

import { getFileExtension } from '@/lib/format/files'
import type { MediaPermission } from '@/lib/services/file-services'

import { FILE_FORMATS, type PickedFile } from './attachment-rules'

// The result arrives before the iOS picker has closed, and a modal cannot open until it has.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0

export type AttachmentSource = 'camera' | 'gallery' | 'file'

interface Picker {
  permission?: { name: MediaPermission; title: string; message: string }
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>
}

async function receivePickerResult({
  assets,
}: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
  const asset = assets?.[0]
  if (!asset) return null
  await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS))
  const { uri, width, height } = asset
  const name = asset.fileName ?? `${asset.type}.${getFileExtension(uri)}`
  return { uri, name, mime: asset.mimeType, width, height }
}

async function capturePhoto(): Promise<PickedFile | null> {
  // The iOS camera records only QuickTime video, which WhatsApp does not accept.
  return receivePickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }))
}

async function pickFromGallery(): Promise<PickedFile | null> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    // Without a preset, iOS returns the original HEVC QuickTime file instead of H.264 in MP4.
    videoExportPreset: ImagePicker.VideoExportPreset.MediumQuality,
    shouldDownloadFromNetwork: true,
  })
  return receivePickerResult(result)
}

async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: FILE_FORMATS.map((format) => format.mime) })
  const asset = assets?.[0]
  if (!asset) return null
  return { uri: asset.uri, name: asset.name, mime: asset.mimeType, width: null, height: null }
}

export const PICKERS: Record<AttachmentSource, Picker> = {
  camera: {
    pickFile: capturePhoto,
    permission: {
      name: 'camera',
      title: 'Allow camera access',
      message: 'To take a photo, turn on Camera for Baton in your phone’s settings.',
    },
  },
  gallery: {
    pickFile: pickFromGallery,
    permission: {
      name: 'mediaLibrary',
      title: 'Allow photo access',
      message: 'To send photos and videos, turn on Photos for Baton in your phone’s settings.',
    },
  },
  file: { pickFile: pickDocument },
}
