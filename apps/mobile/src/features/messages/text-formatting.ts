import { find as findLinks } from 'linkifyjs'

export type TextFormat = 'bold' | 'italic' | 'strikethrough' | 'monospace' | 'quote'

export interface TextSpan {
  text: string
  formats: TextFormat[]
  url?: string
}

const FORMATS_BY_MARK: Record<string, TextFormat[]> = {
  '*': ['bold'],
  _: ['italic'],
  '~': ['strikethrough'],
}
// A customer's text must not open a local file or another app's URL scheme.
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i
const FORMAT_PATTERN = new RegExp(
  [
    '```([^]+?)```',
    '`([^`\\n]+)`',
    '^> (.+)',
    '^[-*] ',
    // As in WhatsApp, a mark counts only at a word's edge and directly beside the marked text.
    '(?<![\\p{L}\\p{N}])([*_~])(?!\\s|\\4)(.*?\\S)\\4(?![\\p{L}\\p{N}])',
  ].join('|'),
  'gmu',
)

function listLinks(text: string) {
  const links = findLinks(text, { defaultProtocol: 'https' })
  return links.filter(({ href }) => ALLOWED_URL_PATTERN.test(href))
}

function parseLinks(text: string, formats: TextFormat[]): TextSpan[] {
  const spans: TextSpan[] = []
  let offset = 0
  for (const link of listLinks(text)) {
    spans.push({ text: text.slice(offset, link.start), formats })
    spans.push({ text: link.value, formats, url: link.href })
    offset = link.end
  }
  return [...spans, { text: text.slice(offset), formats }].filter((span) => span.text !== '')
}

function parseMatch(match: RegExpMatchArray, formats: TextFormat[]): TextSpan[] {
  const [, codeBlock, inlineCode, quotedLine, mark, markedText] = match
  const code = codeBlock ?? inlineCode
  if (code) return parseLinks(code, [...formats, 'monospace'])
  if (quotedLine) return parseFormattedText(`▎${quotedLine}`, [...formats, 'quote'])
  if (mark && markedText) {
    return parseFormattedText(markedText, [...formats, ...(FORMATS_BY_MARK[mark] ?? [])])
  }
  return [{ text: '• ', formats }]
}

/** Splits text at WhatsApp's formatting marks and at links. */
export function parseFormattedText(text: string, formats: TextFormat[] = []): TextSpan[] {
  const links = listLinks(text)
  const spans: TextSpan[] = []
  let offset = 0
  for (const match of text.matchAll(FORMAT_PATTERN)) {
    if (links.some(({ start, end }) => start < match.index && match.index < end)) continue
    spans.push(...parseLinks(text.slice(offset, match.index), formats))
    spans.push(...parseMatch(match, formats))
    offset = match.index + match[0].length
  }
  return [...spans, ...parseLinks(text.slice(offset), formats)]
}

export function removeFormatting(text: string): string {
  return parseFormattedText(text)
    .map((span) => span.text)
    .join('')
}
