import { getErrorCode, getErrorMessage } from '@/api/errors'
import type { LoginRequest } from '@/api/generated'
import { INVALID_EMAIL_MESSAGE } from '@/components/common/EmailField'

export interface SignInErrors {
  email?: string
  password?: string
  form?: string
}

export function validateCredentials({ email, password }: LoginRequest): SignInErrors | null {
  if (email.trim() === '') return { email: 'Enter your email' }
  if (password === '') return { password: 'Enter your password' }
  return null
}

export function describeSignInError(error: unknown): SignInErrors {
  switch (getErrorCode(error)) {
    case 'invalid_credentials':
      return { password: 'Email or password is incorrect' }
    case 'no_workspace':
      return { email: 'This account has no workspace' }
    case 'invalid_request':
      return { email: INVALID_EMAIL_MESSAGE }
    default:
      return { form: getErrorMessage(error) }
  }
}
