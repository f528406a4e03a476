import { useEffect, useEffectEvent } from 'react'

import type { RealtimeEvent } from '@/api/generated'

type EventListener = (event: RealtimeEvent) => void

const listeners = new Set<EventListener>()

export function dispatchRealtimeEvent(event: RealtimeEvent): void {
  listeners.forEach((listener) => listener(event))
}

/** Calls `listener` with each socket event while the component is mounted. */
export function useRealtimeEvents(listener: EventListener): void {
  const handleEvent = useEffectEvent(listener)
  useEffect(() => {
    const forwardEvent: EventListener = (event) => handleEvent(event)
    listeners.add(forwardEvent)
    return () => void listeners.delete(forwardEvent)
  }, [])
}
