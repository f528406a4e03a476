import { parseFormattedText, removeFormatting } from './text-formatting'

it.each([
  ['*lid*', ['bold']],
  ['_lid_', ['italic']],
  ['~lid~', ['strikethrough']],
  ['`lid`', ['monospace']],
  ['```lid```', ['monospace']],
  ['*_lid_*', ['bold', 'italic']],
])('formats %s', (text, formats) => {
  expect(parseFormattedText(text)).toEqual([{ text: 'lid', formats }])
})

it.each([
  '2 * 3 * 4',
  '2*3*4',
  'order_id_4821',
  '*unclosed',
  '*first\nsecond*',
  '****',
  'https://example.com/_drafts_/page',
])('leaves %j unchanged', (text) => {
  expect(removeFormatting(text)).toBe(text)
})

it('keeps marks inside code', () => {
  expect(removeFormatting('`*lid*`')).toBe('*lid*')
})

it('turns list marks into bullets', () => {
  expect(removeFormatting('- cup\n* lid')).toBe('• cup\n• lid')
})

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['*example.com*', ['https://example.com']],
  ['priya_n@example.com', ['mailto:priya_n@example.com']],
  ['file:///data/file', []],
  ['javascript:alert(1)', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(parseFormattedText(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls)
})
