const MAX_TEXT_LENGTH = 4096

/** Counts code points, as the server does. */
export function countExcessCharacters(text: string, maxLength = MAX_TEXT_LENGTH): number {
  return Math.max(0, [...text.trim()].length - maxLength)
}
