import type { WhatsAppConnectionRequest } from '@/api/generated'

import type { ConnectionErrors } from './connection-errors'

// Text copied from a web page or an email can hold line breaks and invisible direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cf}]/gu
const ID_PATTERN = /^\d{1,32}$/
const TOKEN_PATTERN = /^[!-~]{1,2048}$/

function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '')
}

export function normalizeConnection(values: WhatsAppConnectionRequest): WhatsAppConnectionRequest {
  return {
    phone_number_id: removeInvisibleCharacters(values.phone_number_id),
    business_account_id: removeInvisibleCharacters(values.business_account_id),
    access_token: removeInvisibleCharacters(values.access_token),
  }
}

export function validateConnection(values: WhatsAppConnectionRequest): ConnectionErrors | null {
  const errors: ConnectionErrors = {}
  if (!ID_PATTERN.test(values.phone_number_id)) {
    errors.phone_number_id = 'Enter the ID’s digits, not the phone number'
  }
  if (!ID_PATTERN.test(values.business_account_id)) {
    errors.business_account_id = 'Enter the account ID’s digits'
  }
  if (!TOKEN_PATTERN.test(values.access_token)) errors.access_token = 'Paste the whole access token'
  return Object.keys(errors).length > 0 ? errors : null
}
