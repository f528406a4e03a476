import { create } from 'zustand'

import { createMemberStore } from '@/features/session/member-store'

// Separate from the reply drafts, so that no change of mode can send a note to the customer.
const useNoteDraftStore = createMemberStore<Record<string, string | undefined>>('note-drafts', {})
const useNoteModeStore = create<Record<string, boolean>>(() => ({}))

export function useNoteDraft(conversationId: string): string {
  return useNoteDraftStore((drafts) => drafts[conversationId] ?? '')
}

export function setNoteDraft(conversationId: string, text: string): void {
  useNoteDraftStore.setState({ [conversationId]: text || undefined })
}

export function useIsNoteMode(conversationId: string): boolean {
  return useNoteModeStore((modes) => modes[conversationId] ?? false)
}

export function setNoteMode(conversationId: string, isNoteMode: boolean): void {
  useNoteModeStore.setState({ [conversationId]: isNoteMode })
}
