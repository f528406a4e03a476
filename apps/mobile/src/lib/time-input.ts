const TIME_PATTERN = /^(\d{1,2}?)[:.,h]?(\d{2})?(am|pm)?$/

export const INVALID_TIME_MESSAGE = 'Enter a time like 9:00 or 17:30'

/** Converts a typed time, such as "9", "930", "17.30" or "5 pm", to "HH:mm". Null if invalid. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''))
  if (!match) return null
  const [, hourText, minuteText = '00', meridiem] = match
  let hour = Number(hourText)
  if (hour > (meridiem ? 12 : 24) || Number(minuteText) > 59) return null
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0)
  return `${String(hour % 24).padStart(2, '0')}:${minuteText}`
}
