import { formatIncompletePhoneNumber } from 'libphonenumber-js/min'

/** Groups the digits of a complete or partial international number: "+44 7700 900456". */
export function formatPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone)
}
