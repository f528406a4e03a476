export interface FileSource {
  uri: string
  headers?: Record<string, string>
}

export interface RemoteFile {
  id: string
  name: string
  mime: string
  source: FileSource
}

export interface UploadRequest {
  url: string
  headers: Record<string, string>
  fileUri: string
  fileName: string
  signal: AbortSignal
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void
}

export type MediaPermission = 'camera' | 'mediaLibrary'

export interface FileServices {
  requestPermission: (permission: MediaPermission) => Promise<{ granted: boolean }>
  getFileSize: (uri: string) => Promise<number>
  /** Moves a picked file to storage that the system never purges. */
  storeAttachment: (uri: string, storageKey: string) => Promise<void>
  /** Null if the file is missing. Never persist the result: iOS can move the app's directory. */
  getAttachmentUri: (storageKey: string) => Promise<string | null>
  deleteAttachment: (storageKey: string) => Promise<void>
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>
  /** Returns a source that the audio and video players can load. */
  getPlayableSource: (source: FileSource) => Promise<FileSource>
  openFile: (file: RemoteFile) => Promise<void>
  shareFile: (file: RemoteFile) => Promise<void>
  clearDownloads: () => Promise<void>
}
