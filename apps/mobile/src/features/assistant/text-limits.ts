import { formatCount } from '@/lib/format/counts'

export const MAX_KNOWLEDGE_LENGTH = 20_000
export const MAX_NOTICE_LENGTH = 500
export const MAX_QUESTION_LENGTH = 500
export const MAX_ANSWER_LENGTH = 4096

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length
}

/** Inputs show this instead of setting `maxLength`, which would silently cut pasted text. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessLength = countCharacters(text) - maxLength
  if (excessLength <= 0) return null
  return `Too long to save. Remove ${formatCount(excessLength, 'character')}.`
}
