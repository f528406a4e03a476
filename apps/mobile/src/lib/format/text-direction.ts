import type { TextStyle } from 'react-native'

const FIRST_LETTER_PATTERN = /\p{L}/u
// Hebrew to Arabic Extended-A, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl', textAlign: 'right' } satisfies TextStyle

/** Phones align text by the app's language, so right-to-left text needs an explicit style. */
export function getDirectionStyle(text: string): typeof RIGHT_TO_LEFT_STYLE | undefined {
  const firstLetter = FIRST_LETTER_PATTERN.exec(text)?.[0] ?? ''
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? RIGHT_TO_LEFT_STYLE : undefined
}

/** Keeps the punctuation of right-to-left `text` in order after a left-to-right prefix. */
export function isolateDirection(text: string): string {
  return getDirectionStyle(text) ? `\u2067${text}\u2069` : text
}
