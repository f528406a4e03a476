import { formatCount } from '@/lib/format/counts'

export const MAX_MESSAGE_LENGTH = 4096

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length
}

export function countExcessCharacters(text: string, maxLength: number): number {
  return Math.max(0, countCharacters(text) - maxLength)
}

/** Inputs show this instead of setting `maxLength`, which would silently truncate pasted text. */
export function describeExcessLength(excessLength: number, action: 'save' | 'send'): string | null {
  if (excessLength === 0) return null
  return `Too long to ${action}. Remove ${formatCount(excessLength, 'character')}.`
}
