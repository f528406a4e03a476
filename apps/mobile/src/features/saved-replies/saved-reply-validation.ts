import type { SavedReplyRequest } from '@/api/generated'
import { countExcessCharacters, describeExcessLength, MAX_MESSAGE_LENGTH } from '@/lib/text-length'

const MAX_SHORTCUT_LENGTH = 30
const SHORTCUT_PATTERN = /^\/?[^\s/]+$/

export type SavedReplyErrors = Partial<Record<keyof SavedReplyRequest, string>>

function validateShortcut(shortcut: string): string | undefined {
  if (!SHORTCUT_PATTERN.test(shortcut)) return 'Enter one word, such as “hours”'
  if (shortcut.length > MAX_SHORTCUT_LENGTH) return `Use up to ${MAX_SHORTCUT_LENGTH} characters`
  return undefined
}

function validateBody(body: string): string | undefined {
  if (body === '') return 'Enter the reply'
  return describeExcessLength(countExcessCharacters(body, MAX_MESSAGE_LENGTH), 'save') ?? undefined
}

export function validateSavedReply({ shortcut, body }: SavedReplyRequest): SavedReplyErrors {
  return { shortcut: validateShortcut(shortcut.trim()), body: validateBody(body.trim()) }
}
