import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { Image } from 'expo-image'
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import type { FileServices, RemoteFile, UploadRequest } from './file-services'

const FLAG_GRANT_READ_URI_PERMISSION = 1
// expo-file-system leaves these unescaped, and Android's URI parser rejects them in a path.
const INVALID_URI_CHARACTER_PATTERN = /[[\]|^]/g

function getAttachmentFile(storageKey: string): File {
  return new File(Paths.document, 'attachments', storageKey)
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads')
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

async function moveFile(source: File, target: File): Promise<void> {
  target.parentDirectory.create({ intermediates: true, idempotent: true })
  await source.move(target)
}

async function getAttachmentUri(storageKey: string): Promise<string | null> {
  const file = getAttachmentFile(storageKey)
  return file.exists ? file.uri : null
}

function uploadFile({ url, headers, fileUri, fileName, signal, onProgress }: UploadRequest) {
  return new File(fileUri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { file_name: fileName },
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  })
}

async function downloadFile({ id, name, source }: RemoteFile): Promise<File> {
  const directory = getDownloadDirectory()
  const file = new File(directory, id, name.replace(INVALID_URI_CHARACTER_PATTERN, '_'))
  if (file.exists) return file
  // On Android an interrupted download leaves its partial content behind.
  const partialFile = new File(directory, `${id}.partial`)
  directory.create({ idempotent: true })
  await File.downloadFileAsync(source.uri, partialFile, {
    headers: source.headers,
    idempotent: true,
  })
  await moveFile(partialFile, file)
  return file
}

async function shareFile(remoteFile: RemoteFile): Promise<void> {
  const file = await downloadFile(remoteFile)
  await shareAsync(file.uri, { mimeType: remoteFile.mime })
}

async function openFileOnAndroid(remoteFile: RemoteFile): Promise<void> {
  const { contentUri } = await downloadFile(remoteFile)
  const intent = { data: contentUri, type: remoteFile.mime, flags: FLAG_GRANT_READ_URI_PERMISSION }
  // The activity fails to start when no installed app can view this type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(remoteFile))
}

async function clearDownloads(): Promise<void> {
  deleteIfExists(getDownloadDirectory())
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}

export const deviceFileServices: FileServices = {
  requestPermission: (permission) =>
    permission === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync(),
  getFileSize: async (uri) => new File(uri).size,
  storeAttachment: (uri, storageKey) => moveFile(new File(uri), getAttachmentFile(storageKey)),
  getAttachmentUri,
  deleteAttachment: async (storageKey) => deleteIfExists(getAttachmentFile(storageKey)),
  uploadFile,
  getPlayableSource: async (source) => source,
  // The iOS share sheet is where a document is previewed or opened in another app.
  openFile: Platform.OS === 'android' ? openFileOnAndroid : shareFile,
  shareFile,
  clearDownloads,
}
