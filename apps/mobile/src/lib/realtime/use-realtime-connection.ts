import { useEffect } from 'react'
import { create } from 'zustand'

import { getAccountQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { useIsForeground, useIsOnline } from '@/lib/connectivity'
import { queryClient } from '@/lib/query/query-client'
import { useServices } from '@/lib/services/services-context'

import { RealtimeConnection } from './connection'
import { dispatchRealtimeEvent } from './events'

/** `failureCount` is the number of times that the socket has closed since it was last open. */
export const useSocketStore = create(() => ({ failureCount: 0 }))

async function refetchAfterGap(): Promise<void> {
  // A first request that is in flight can predate the socket, and invalidation does not restart it.
  const firstRequests = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined })
  await queryClient.invalidateQueries()
  await queryClient.invalidateQueries({ predicate: (query) => firstRequests.includes(query) })
}

function handleOpen(): void {
  useSocketStore.setState({ failureCount: 0 })
  void refetchAfterGap()
}

function handleClose(): void {
  useSocketStore.setState((state) => ({ failureCount: state.failureCount + 1 }))
  // A refused handshake has no readable status, so a request checks whether the token is revoked.
  void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
}

/** Keeps the socket open while the app is online and in the foreground. */
export function useRealtimeConnection(token: string): void {
  const services = useServices()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!isOnline || !isForeground) return
    const connection = new RealtimeConnection({
      openSocket: () => services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`, token),
      onEvent: dispatchRealtimeEvent,
      onOpen: handleOpen,
      onClose: handleClose,
    })
    connection.openConnection()
    return () => connection.closeConnection()
  }, [services, token, isOnline, isForeground])
}
