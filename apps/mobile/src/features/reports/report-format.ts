import { addHours } from 'date-fns/addHours'
import { format } from 'date-fns/format'

import type { IntervalReport, MemberReport } from '@/api/generated'
import { formatTime } from '@/lib/format/dates'

export type IntervalUnit = 'hour' | 'day'

const NO_VALUE = '–'

export function formatInterval(start: string, unit: IntervalUnit): string {
  if (unit === 'day') return format(start, 'EEE d MMM')
  return `${formatTime(start)} to ${formatTime(addHours(start, 1).toISOString())}`
}

export function describeInterval(interval: IntervalReport, unit: IntervalUnit): string {
  return `${formatInterval(interval.starts_at, unit)}: ${interval.assistant_count} by the assistant, ${interval.team_count} by the team`
}

export function formatShare(share: number | null): string {
  return share === null ? NO_VALUE : `${Math.round(share * 100)}%`
}

export function formatMedian(seconds: number | null): string {
  if (seconds === null) return NO_VALUE
  if (seconds < 59.5) return `${Math.round(seconds)} s`
  const minutes = Math.round(seconds / 60)
  if (minutes < 60) return `${minutes} min`
  const hours = minutes / 60
  return hours < 48 ? `${Number(hours.toFixed(1))} h` : `${Math.round(hours / 24)} days`
}

export function formatMemberFigures(member: MemberReport): string {
  const closedText = `${member.closed_count} closed`
  const seconds = member.median_first_reply_seconds
  return seconds === null ? closedText : `${closedText} · ${formatMedian(seconds)}`
}
