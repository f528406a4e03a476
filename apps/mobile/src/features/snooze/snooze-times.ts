import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { nextMonday } from 'date-fns/nextMonday'
import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock1 from 'lucide-react-native/icons/clock-1'
import Clock3 from 'lucide-react-native/icons/clock-3'
import Sunrise from 'lucide-react-native/icons/sunrise'

export const MORNING_TIME = '09:00'

/** `time` has the form "HH:mm", in the phone's time zone. */
export function combineDayAndTime(day: Date, time: string): Date {
  return new Date(`${format(day, 'yyyy-MM-dd')}T${time}`)
}

export function listSnoozePresets(now: Date): { label: string; icon: LucideIcon; until: Date }[] {
  const tomorrow = addDays(now, 1)
  return [
    { label: 'In 1 hour', icon: Clock1, until: addHours(now, 1) },
    { label: 'In 3 hours', icon: Clock3, until: addHours(now, 3) },
    { label: 'Tomorrow', icon: Sunrise, until: combineDayAndTime(tomorrow, MORNING_TIME) },
    {
      label: 'Next week',
      icon: CalendarDays,
      // Counted from tomorrow, so that on a Sunday it differs from the previous preset.
      until: combineDayAndTime(nextMonday(tomorrow), MORNING_TIME),
    },
  ]
}

export function formatFutureDay(day: Date | string, now: Date): string {
  const dayCount = differenceInCalendarDays(day, now)
  if (dayCount <= 0) return 'Today'
  return dayCount === 1 ? 'Tomorrow' : format(day, 'EEE d MMM')
}

export function formatSnoozeEnd(until: Date | string, now: Date): string {
  const dayCount = differenceInCalendarDays(until, now)
  if (dayCount <= 0) return format(until, 'H:mm')
  return format(until, dayCount < 7 ? 'EEE H:mm' : 'd MMM H:mm')
}
