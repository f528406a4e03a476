import { useQuery } from '@tanstack/react-query'

import { createMemberStore } from '@/features/session/member-store'
import { queryClient } from '@/lib/query/query-client'
import type { NotificationPermission } from '@/lib/services/notification-service'
import { type DeviceServices, useServices } from '@/lib/services/services-context'

const PERMISSION_QUERY_KEY = ['notification-permission']

export const usePermissionRequestStore = createMemberStore('notification-permission', {
  hasRequested: false,
})

/** Undefined until it is known. It is read again on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices()
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  }).data
}

export async function requestNotificationPermission(services: DeviceServices): Promise<void> {
  queryClient.setQueryData(PERMISSION_QUERY_KEY, await services.notifications.requestPermission())
  usePermissionRequestStore.setState({ hasRequested: true })
}
