import type {
  FileServices,
  FileSource,
  RemoteFile,
  UploadRequest,
} from '@/lib/services/file-services'

function openAttachmentCache(): Promise<Cache> {
  return caches.open('attachments')
}

async function fetchBlob({ uri, headers }: FileSource): Promise<Blob> {
  const response = await fetch(uri, { headers })
  if (!response.ok) throw new Error(`uri=${uri} returned status=${response.status}`)
  return response.blob()
}

async function storeAttachment(uri: string, storageKey: string): Promise<void> {
  const cache = await openAttachmentCache()
  await cache.put(`/${storageKey}`, new Response(await fetchBlob({ uri })))
}

async function getAttachmentUri(storageKey: string): Promise<string | null> {
  const response = await caches.match(`/${storageKey}`)
  return response ? URL.createObjectURL(await response.blob()) : null
}

async function deleteAttachment(storageKey: string): Promise<void> {
  const cache = await openAttachmentCache()
  await cache.delete(`/${storageKey}`)
}

async function uploadFile({ url, headers, fileUri, fileName, signal, onProgress }: UploadRequest) {
  const form = new FormData()
  form.append('file_name', fileName)
  form.append('file', await fetchBlob({ uri: fileUri }))
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value))
    request.upload.onprogress = (event) => onProgress(event.loaded / event.total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = () => reject(new Error(`upload to url=${url} failed`))
    signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}

async function saveFile({ name, source }: RemoteFile): Promise<void> {
  const href = URL.createObjectURL(await fetchBlob(source))
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export const browserFileServices: FileServices = {
  // A browser's file chooser needs no permission, so `localStorage` simulates a denial.
  requestPermission: async () => ({
    granted: localStorage.getItem('dev-media-permission') !== 'blocked',
  }),
  getFileSize: async (uri) => (await fetchBlob({ uri })).size,
  storeAttachment,
  getAttachmentUri,
  deleteAttachment,
  uploadFile,
  // A media element cannot send the Authorization header.
  getPlayableSource: async (source) => ({ uri: URL.createObjectURL(await fetchBlob(source)) }),
  openFile: saveFile,
  shareFile: saveFile,
  // Downloads belong to the browser, which gives a page no access to them.
  clearDownloads: async () => {},
}
