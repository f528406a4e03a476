import { expect, it } from 'vitest'

import { MEGABYTE } from '../lib/format'
import { prepareAttachment } from './attachments'

it.each([
  ['INVOICE.PDF', MEGABYTE, undefined],
  ['video.mp4', MEGABYTE + 1, 'Files can be up to 1 MB.'],
  ['notes.txt', 0, 'This file is empty or damaged.'],
  ['archive.zip', 10, 'Send a photo, an MP4 video, or a PDF, Word, Excel or text file.'],
])('checks %s with %i bytes before upload', async (fileName, sizeBytes, expectedError) => {
  const file = new File([new Uint8Array(sizeBytes)], fileName)

  expect((await prepareAttachment(file, MEGABYTE)).error).toBe(expectedError)
})
