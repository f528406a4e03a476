import { getErrorCode, getErrorMessage } from '@/api/errors'

interface PasswordErrors {
  currentPassword?: string
  newPassword?: string
  form?: string
}

export function describePasswordError(error: unknown): PasswordErrors {
  if (!error) return {}
  switch (getErrorCode(error)) {
    case 'invalid_credentials':
      return { currentPassword: 'That isn’t your current password' }
    case 'invalid_request':
      return { newPassword: 'Use 10 to 200 characters' }
    default:
      return { form: getErrorMessage(error) }
  }
}
