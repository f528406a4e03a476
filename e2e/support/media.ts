import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { APIRequestContext, Page } from '@playwright/test'

import { REPOSITORY_DIRECTORY } from './environment'
import { CUSTOMER, type TestWorkspace } from './workspace'

export const MEGABYTE = 1024 * 1024

const SAMPLE_MIME_TYPES = {
  'photo.jpg': 'image/jpeg',
  'coffee-bag.jpg': 'image/jpeg',
  'video.mp4': 'video/mp4',
  'voice-note.ogg': 'audio/ogg',
  'sticker.webp': 'image/webp',
  'document.pdf': 'application/pdf',
}

interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** With `sizeBytes`, the file is padded with zero bytes, which decoders ignore. */
export function readSampleFile(name: keyof typeof SAMPLE_MIME_TYPES, sizeBytes?: number): TestFile {
  const content = readFileSync(path.join(REPOSITORY_DIRECTORY, 'dev/sample_media', name))
  return { name, mimeType: SAMPLE_MIME_TYPES[name], buffer: Buffer.concat([content], sizeBytes) }
}

export async function receiveFile(
  simulator: APIRequestContext,
  workspace: TestWorkspace,
  file: TestFile,
  caption = '',
): Promise<void> {
  await simulator.post('/whatsapp/inbound-media', {
    multipart: { ...CUSTOMER, file, text: caption, phone_number_id: workspace.phoneNumberId },
  })
}

export async function attachFile(
  page: Page,
  source: 'Camera' | 'Gallery' | 'File',
  file: TestFile,
): Promise<void> {
  await page.getByRole('button', { name: 'Attach' }).click()
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('dialog').getByRole('button', { name: source }).click()
  await (await fileChooser).setFiles(file)
}

export async function confirmAttachment(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Send', exact: true }).click()
  await page.getByRole('textbox', { name: 'Caption' }).waitFor({ state: 'hidden' })
}
