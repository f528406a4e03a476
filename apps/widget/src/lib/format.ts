const KILOBYTE = 1024
export const MEGABYTE = 1024 * KILOBYTE

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString([], { timeStyle: 'short' })
}

export function formatDay(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp)
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1)
  if (date.toDateString() === now.toDateString()) return 'Today'
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday'
  return date.toLocaleDateString([], { dateStyle: 'medium' })
}
