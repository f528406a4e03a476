import { createMemberStore } from '@/features/session/member-store'

const useDraftStore = createMemberStore<Record<string, string | undefined>>('drafts', {})

export function useDraft(conversationId: string): string {
  return useDraftStore((drafts) => drafts[conversationId] ?? '')
}

export function getDraft(conversationId: string): string {
  return useDraftStore.getState()[conversationId] ?? ''
}

export function setDraft(conversationId: string, text: string): void {
  // JSON omits `undefined`, so an empty draft takes no storage.
  useDraftStore.setState({ [conversationId]: text || undefined })
}
