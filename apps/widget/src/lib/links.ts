export interface TextSegment {
  text: string
  href?: string
}

// A link can contain balanced parentheses, and does not end with the sentence's punctuation.
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>"()，。]|\([^\s<>"()]*\))*(?:[^\s<>"()，。.,;:!?'’”*\]]|\([^\s<>"()]*\)))/i

/** Splits `text` at its web addresses. Every `href` has the scheme http or https. */
export function splitLinks(text: string): TextSegment[] {
  // `split` puts the captured links at the odd indexes.
  return text.split(LINK_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part }
    return { text: part, href: /^www/i.test(part) ? `https://${part}` : part }
  })
}
