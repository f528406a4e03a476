import type { Automations, OpeningHours } from '@/api/generated'
import { countCharacters } from '@/lib/text-length'
import { INVALID_TIME_MESSAGE, parseTime } from '@/lib/time-input'

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']
const MAX_AWAY_MESSAGE_LENGTH = 500
const MAX_REMINDER_MINUTES = 1440
const MAX_IDLE_HOURS = 720

export interface DayForm extends OpeningHours {
  name: string
  isOpen: boolean
}

/** `Automations` with its numbers and times as typed, and with the closed days listed. */
export interface AutomationsForm extends Omit<
  Automations,
  'business_hours' | 'reminder_minutes' | 'idle_close_hours'
> {
  business_hours: DayForm[]
  reminder_minutes: string
  idle_close_hours: string
}

export type FormErrors = Partial<Record<keyof AutomationsForm, string>>

export interface FormSectionProps {
  form: AutomationsForm
  errors: FormErrors
  onChange: (changes: Partial<AutomationsForm>) => void
}

export function createForm(automations: Automations): AutomationsForm {
  return {
    ...automations,
    reminder_minutes: String(automations.reminder_minutes),
    idle_close_hours: String(automations.idle_close_hours),
    business_hours: WEEKDAY_NAMES.map((name, weekday) => {
      const hours = automations.business_hours.find((day) => day.weekday === weekday)
      return {
        name,
        weekday,
        opens_at: '09:00',
        closes_at: '17:00',
        ...hours,
        isOpen: hours !== undefined,
      }
    }),
  }
}

function validateCount(text: string, maxCount: number): string | undefined {
  const count = Number(text)
  return Number.isInteger(count) && count >= 1 && count <= maxCount
    ? undefined
    : `Enter a whole number from 1 to ${maxCount}`
}

function validateAwayMessage(text: string): string | undefined {
  if (text.trim() === '') return 'Enter the message that customers get'
  return countCharacters(text) > MAX_AWAY_MESSAGE_LENGTH
    ? `Use at most ${MAX_AWAY_MESSAGE_LENGTH} characters`
    : undefined
}

function validateBusinessHours(days: DayForm[]): string | undefined {
  const openDays = days.filter((day) => day.isOpen)
  if (openDays.length === 0) return 'Choose at least one open day'
  const invalidDay = openDays.find((day) => !parseTime(day.opens_at) || !parseTime(day.closes_at))
  return invalidDay && `${invalidDay.name}: ${INVALID_TIME_MESSAGE}`
}

export function validateForm(form: AutomationsForm): FormErrors {
  return {
    away_message: validateAwayMessage(form.away_message),
    business_hours: validateBusinessHours(form.business_hours),
    reminder_minutes: validateCount(form.reminder_minutes, MAX_REMINDER_MINUTES),
    idle_close_hours: validateCount(form.idle_close_hours, MAX_IDLE_HOURS),
  }
}

export function buildRequestBody(form: AutomationsForm): Automations {
  return {
    ...form,
    reminder_minutes: Number(form.reminder_minutes),
    idle_close_hours: Number(form.idle_close_hours),
    business_hours: form.business_hours
      .filter((day) => day.isOpen)
      .map(({ weekday, opens_at, closes_at }) => ({
        weekday,
        opens_at: parseTime(opens_at) ?? opens_at,
        closes_at: parseTime(closes_at) ?? closes_at,
      })),
  }
}
