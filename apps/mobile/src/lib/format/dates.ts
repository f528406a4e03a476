import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

export function formatTime(timestamp: string): string {
  return format(timestamp, 'H:mm')
}

export function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp)
  if (dayCount <= 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return format(timestamp, dayCount < 7 ? 'EEEE' : 'd MMM yyyy')
}

export function formatActivityTime(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp)
  if (dayCount <= 0) return formatTime(timestamp)
  if (dayCount === 1) return 'Yesterday'
  if (dayCount < 7) return format(timestamp, 'EEE')
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy')
}
