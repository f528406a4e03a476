import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import type { LoginRequest } from '@/api/generated'
import { createSessionMutation } from '@/api/generated/@tanstack/react-query.gen'
import { startSession, useSessionStore } from '@/features/session/session-store'
import { useServices } from '@/lib/services/services-context'

import { describeSignInError, type SignInErrors, validateCredentials } from './sign-in-errors'
import { SignInView } from './SignInView'

export function SignInContainer() {
  const services = useServices()
  const isSessionExpired = useSessionStore((session) => session.isExpired === true)
  const [errors, setErrors] = useState<SignInErrors>({})
  const signInMutation = useMutation({
    ...createSessionMutation(),
    onSuccess: (response) => startSession(services, response),
    onError: (error) => setErrors(describeSignInError(error)),
  })

  function submitCredentials(credentials: LoginRequest): void {
    const validationErrors = validateCredentials(credentials)
    setErrors(validationErrors ?? {})
    if (!validationErrors) signInMutation.mutate({ body: credentials })
  }

  return (
    <SignInView
      errors={errors}
      isSessionExpired={isSessionExpired}
      isSubmitting={signInMutation.isPending}
      onSubmit={submitCredentials}
    />
  )
}
