import { useEffect, useEffectEvent } from 'react'

import { useSendQueueStore } from './send-queue-store'

/** Calls `listener` each time that a message is queued in the conversation. */
export function useEnqueueListener(conversationId: string, listener: () => void): void {
  const handleEnqueue = useEffectEvent(listener)
  useEffect(
    () =>
      useSendQueueStore.subscribe(({ entries }, previousState) => {
        const hasNewEntry = entries.length > previousState.entries.length
        if (hasNewEntry && entries.at(-1)?.conversationId === conversationId) handleEnqueue()
      }),
    [conversationId],
  )
}
