import { countExcessCharacters, describeExcessLength } from '@/lib/text-length'

export const MAX_KNOWLEDGE_LENGTH = 20_000
export const MAX_NOTICE_LENGTH = 500
export const MAX_QUESTION_LENGTH = 500
export const MAX_ANSWER_LENGTH = 4096

export function getLengthError(text: string, maxLength: number): string | null {
  return describeExcessLength(countExcessCharacters(text, maxLength), 'save')
}
