import { MEGABYTE } from '@/lib/format/files'

import { describeExceededLimit, findFileFormat } from './attachment-rules'

const dimensions = { width: null, height: null }

it.each([
  ['image', 5],
  ['video', 16],
  ['document', 100],
] as const)('accepts type %s at exactly %d MB', (type, sizeMb) => {
  expect(describeExceededLimit({ type, sizeBytes: sizeMb * MEGABYTE, ...dimensions })).toBeNull()
})

it.each([
  ['image', 5, 'Photos can be up to 5\u00a0MB. This one is 5.1\u00a0MB.'],
  ['video', 16, 'Videos can be up to 16\u00a0MB. This one is 16.1\u00a0MB.'],
  ['document', 100, 'Documents can be up to 100\u00a0MB. This one is 100.1\u00a0MB.'],
] as const)('refuses type %s at one byte over %d MB', (type, sizeMb, expectedText) => {
  const attachment = { type, sizeBytes: sizeMb * MEGABYTE + 1, ...dimensions }

  expect(describeExceededLimit(attachment)).toBe(expectedText)
})

it('refuses a small photo with too many pixels', () => {
  const photo = { type: 'image', sizeBytes: MEGABYTE, width: 8000, height: 6000 } as const

  expect(describeExceededLimit(photo)).toBe('Photos can be up to 25 megapixels.')
})

it('identifies a file with a generic MIME type by its extension', () => {
  const format = findFileFormat({ name: 'INVOICE.PDF', mime: 'application/octet-stream' })

  expect(format?.type).toBe('document')
})
