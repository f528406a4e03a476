import { useMutation } from '@tanstack/react-query'

import { getErrorCode, getErrorMessage } from '@/api/errors'
import type { ProfileResponse } from '@/api/generated'
import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen'
import { getAccountQuery } from '@/features/session/account-context'
import { queryClient } from '@/lib/query/query-client'

async function cacheProfile(member: ProfileResponse): Promise<void> {
  const { queryKey } = getAccountQuery()
  // A request that started before the update would restore the old values.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, (account) => account && { ...account, member })
}

export function useProfileUpdate() {
  // Mutations with one scope run in order, so the last change is the one that is stored.
  return useMutation({
    ...updateProfileMutation(),
    scope: { id: 'profile' },
    onSuccess: cacheProfile,
  })
}

/** For a form with one field: an invalid value is the field's error, and any other is the form's. */
export function describeProfileError(
  error: unknown,
  invalidValueMessage: string,
): { field?: string; form?: string } {
  if (!error) return {}
  if (getErrorCode(error) === 'invalid_request') return { field: invalidValueMessage }
  return { form: getErrorMessage(error) }
}
