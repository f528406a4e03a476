import type { FileServices } from '@/lib/services/file-services'

export function createTestFileServices(overrides: Partial<FileServices> = {}): FileServices {
  return {
    requestPermission: async () => ({ granted: true }),
    getFileSize: async () => 1024,
    storeAttachment: jest.fn(async () => {}),
    getAttachmentUri: async (storageKey) => `file:///attachments/${storageKey}`,
    deleteAttachment: jest.fn(async () => {}),
    uploadFile: jest.fn(),
    getPlayableSource: async (source) => source,
    openFile: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
    ...overrides,
  }
}
