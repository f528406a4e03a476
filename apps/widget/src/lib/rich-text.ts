export type TextNode =
  | string
  | { text: string; href: string }
  | { tag: 'strong' | 'em' | 's' | 'code'; children: TextNode[] }

const TAGS_BY_MARK = { '*': 'strong', _: 'em', '~': 's' } as const
const PARENTHESIZED = String.raw`\([^\s<>"()]*\)`
// A link can contain balanced parentheses, and does not end with the sentence's punctuation.
const LINK_BODY = String.raw`(?:[^\s<>"()，。]|${PARENTHESIZED})+(?<![.,;:!?'’”*\]])`
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\b(?<link>(?:https?://|www\.)${LINK_BODY})`,
    '(?<fence>```|`)(?<code>[^`]+)\\k<fence>',
    // A mark inside a word or a product, as in snake_case or 2 * 3 * 4, stays text.
    String.raw`(?<![\p{L}\p{N}])(?<mark>[*_~])(?!\s|\k<mark>)(?<marked>.*?\S)\k<mark>(?![\p{L}\p{N}])`,
  ].join('|'),
  'giu',
)

function parseToken(groups: Partial<Record<string, string>> = {}): TextNode {
  const { link, code, mark, marked = '' } = groups
  if (link) return { text: link, href: /^www/i.test(link) ? `https://${link}` : link }
  if (code) return { tag: 'code', children: [code] }
  return { tag: TAGS_BY_MARK[mark as keyof typeof TAGS_BY_MARK], children: parseRichText(marked) }
}

/** Finds http and https links and WhatsApp's formatting marks. Everything else stays text. */
export function parseRichText(text: string): TextNode[] {
  const nodes: TextNode[] = []
  let endIndex = 0
  for (const token of text.matchAll(TOKEN_PATTERN)) {
    nodes.push(text.slice(endIndex, token.index), parseToken(token.groups))
    endIndex = token.index + token[0].length
  }
  return [...nodes, text.slice(endIndex)].filter((node) => node !== '')
}
