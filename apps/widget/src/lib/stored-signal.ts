import { type Signal, signal } from '@preact/signals'

/**
 * A signal that is saved as JSON and follows changes from other tabs. When the browser blocks
 * storage or its quota is full, the value lasts until the page unloads.
 */
export function createStoredSignal<Value>(
  storageName: 'localStorage' | 'sessionStorage',
  key: string,
  defaultValue: Value,
): Signal<Value> {
  const storedSignal = signal(readValue())
  let savedJson = JSON.stringify(storedSignal.value)

  function readValue(): Value {
    try {
      return JSON.parse(window[storageName].getItem(key) ?? 'null') ?? defaultValue
    } catch {
      return defaultValue
    }
  }

  storedSignal.subscribe((value) => {
    const json = JSON.stringify(value)
    if (json === savedJson) return
    savedJson = json
    try {
      window[storageName].setItem(key, json)
    } catch (error) {
      console.warn(`Baton widget: cannot save key=${key} in ${storageName}`, error)
    }
  })

  window.addEventListener('storage', (event) => {
    if (event.key !== key) return
    const value = readValue()
    savedJson = JSON.stringify(value)
    storedSignal.value = value
  })

  return storedSignal
}
