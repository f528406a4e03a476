import { getErrorMessage } from '@/api/errors'

export function getAssistantErrorMessage(error: unknown): string {
  return getErrorMessage(error, {
    assistant_unavailable: 'The assistant isn’t responding. Try again in a moment.',
    knowledge_full: 'The knowledge is full. Shorten this answer or remove an old one.',
    knowledge_changed: 'Not saved yet: another admin changed the knowledge.',
  })
}
