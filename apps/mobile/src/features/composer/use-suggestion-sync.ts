import { useQuery } from '@tanstack/react-query'

import { useMembers } from '@/features/notes/use-members'
import {
  getSavedRepliesQuery,
  refetchSavedReplies,
} from '@/features/saved-replies/saved-reply-cache'
import { useRealtimeEvents } from '@/lib/realtime/events'

/** Keeps saved replies and teammates on the phone, so that "/" and "@" work offline. */
export function useSuggestionSync(): void {
  useMembers()
  useQuery(getSavedRepliesQuery())
  useRealtimeEvents((event) => {
    if (event.type === 'saved_replies.updated') void refetchSavedReplies()
  })
}
