import { onlineManager, useMutation } from '@tanstack/react-query'

import { reportTypingMutation } from '@/api/generated/@tanstack/react-query.gen'

export const TYPING_REPORT_INTERVAL_MS = 3000

/** Returns a function to call on each keystroke. It sends at most one request per interval. */
export function useTypingReport(conversationId: string): () => void {
  const { mutate, submittedAt } = useMutation(reportTypingMutation())
  return () => {
    if (onlineManager.isOnline() && Date.now() - submittedAt >= TYPING_REPORT_INTERVAL_MS) {
      mutate({ path: { conversation_id: conversationId } })
    }
  }
}
