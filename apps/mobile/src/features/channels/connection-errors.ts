import { getErrorCode, getErrorMessage } from '@/api/errors'
import type { WhatsAppConnectionRequest } from '@/api/generated'

export type ConnectionErrors = Partial<Record<keyof WhatsAppConnectionRequest | 'form', string>>

const FIELD_ERRORS_BY_CODE: Record<string, ConnectionErrors> = {
  access_token_rejected: {
    access_token:
      'WhatsApp refused this token. Check that it hasn’t expired and has the messaging and management permissions.',
  },
  business_account_not_found: {
    business_account_id: 'This token can’t open an account with this ID',
  },
  phone_number_not_found: { phone_number_id: 'That account has no number with this ID' },
  phone_number_in_use: { phone_number_id: 'Another workspace already uses this number' },
}

export function describeVerificationError(error: unknown): string {
  return getErrorMessage(error, {
    account_restricted: 'WhatsApp has restricted this account. See why in WhatsApp Manager.',
    verification_unavailable: 'WhatsApp isn’t answering. Try again in a minute.',
  })
}

export function describeConnectionError(error: unknown): ConnectionErrors {
  return (
    FIELD_ERRORS_BY_CODE[getErrorCode(error) ?? ''] ?? { form: describeVerificationError(error) }
  )
}
