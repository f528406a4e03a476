import { type ReadonlySignal, signal } from '@preact/signals'

function createEventSignal<Value>(
  target: EventTarget | null,
  eventTypes: string[],
  readValue: () => Value,
): ReadonlySignal<Value> {
  const eventSignal = signal(readValue())
  for (const eventType of eventTypes) {
    target?.addEventListener(eventType, () => (eventSignal.value = readValue()))
  }
  return eventSignal
}

const phoneQuery = matchMedia('(max-width: 520px), (max-height: 520px)')

export const isPhone = createEventSignal(phoneQuery, ['change'], () => phoneQuery.matches)
export const isOnline = createEventSignal(window, ['online', 'offline'], () => navigator.onLine)
export const isPageVisible = createEventSignal(
  document,
  ['visibilitychange'],
  () => !document.hidden,
)
/** The part of the screen that the on-screen keyboard does not cover. */
export const visibleArea = createEventSignal(visualViewport, ['resize', 'scroll'], () => ({
  top: `${visualViewport?.offsetTop ?? 0}px`,
  height: `${visualViewport?.height ?? innerHeight}px`,
}))
