import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { type PushTokenRequest, registerPushToken } from '@/api/generated'
import { useIsOnline } from '@/lib/connectivity'
import { queryClient } from '@/lib/query/query-client'
import { useServices } from '@/lib/services/services-context'

import { useNotificationPermission } from './permission'

const REGISTRATION_QUERY_NAME = 'push-registration'

async function sendPushToken(pushToken: PushTokenRequest): Promise<PushTokenRequest> {
  await registerPushToken({ body: pushToken })
  return pushToken
}

/** Keeps this phone's token on the server while notifications are allowed. */
export function usePushRegistration(): void {
  const { notifications } = useServices()
  const isGranted = useNotificationPermission() === 'granted'
  const isOnline = useIsOnline()
  const [pushToken, setPushToken] = useState<PushTokenRequest>()

  useEffect(() => {
    if (isGranted && isOnline) return notifications.observePushToken(setPushToken)
  }, [notifications, isGranted, isOnline])

  // A query repeats on each return to the foreground, which restores a token that a sign-in or
  // sign-out on another phone has replaced.
  useQuery({
    queryKey: [REGISTRATION_QUERY_NAME, pushToken],
    queryFn: pushToken && isGranted ? () => sendPushToken(pushToken) : skipToken,
  })
}

export function repeatPushRegistration(): void {
  void queryClient.invalidateQueries({ queryKey: [REGISTRATION_QUERY_NAME] })
}
