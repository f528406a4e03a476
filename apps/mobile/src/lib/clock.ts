import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const TICK_INTERVAL_MS = 1000

const listeners = new Set<() => void>()
let intervalId: ReturnType<typeof setInterval> | undefined

function notifyListeners(): void {
  if (focusManager.isFocused()) listeners.forEach((listener) => listener())
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) intervalId = setInterval(notifyListeners, TICK_INTERVAL_MS)
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) clearInterval(intervalId)
  }
}

/** Derives a value from the current time, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date()))
}
