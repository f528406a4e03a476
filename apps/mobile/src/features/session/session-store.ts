import { create } from 'zustand'

import type { LoginResponse } from '@/api/generated'
import { createPersistedStore } from '@/lib/persisted-store'
import { clearQueries } from '@/lib/query/persistence'
import { queryClient } from '@/lib/query/query-client'
import type { DeviceServices } from '@/lib/services/services-context'

import { getAccountQuery } from './account-context'
import { clearMemberStores } from './member-store'

const TOKEN_KEY = 'session-token'

export const useSessionStore = create<{ token?: string; isExpired?: boolean }>(() => ({}))

/** The member whose drafts and unsent messages are stored on this phone. */
const dataOwnerStore = createPersistedStore<{ memberId: string | null }>('data-owner', {
  memberId: null,
})

export async function restoreSession(services: DeviceServices): Promise<void> {
  // The iOS keychain outlives an uninstall, so a token without a data owner is not restored.
  const hasDataOwner = dataOwnerStore.getState().memberId !== null
  const token = hasDataOwner ? await services.secureStorage.getItem(TOKEN_KEY) : null
  useSessionStore.setState({ token: token ?? undefined })
}

export async function startSession(
  services: DeviceServices,
  { token, ...account }: LoginResponse,
): Promise<void> {
  await clearQueries()
  if (dataOwnerStore.getState().memberId !== account.member.id) clearMemberStores()
  dataOwnerStore.setState({ memberId: account.member.id })
  await services.secureStorage.setItem(TOKEN_KEY, token)
  queryClient.setQueryData(getAccountQuery().queryKey, account)
  useSessionStore.setState({ token })
}

async function clearSessionData(services: DeviceServices): Promise<void> {
  await services.secureStorage.removeItem(TOKEN_KEY)
  await clearQueries()
  await services.notifications.clearNotifications()
}

/** Returns to sign-in, keeping drafts and unsent messages for the same member's next session. */
export async function expireSession(services: DeviceServices): Promise<void> {
  useSessionStore.setState({ token: undefined, isExpired: true })
  await clearSessionData(services)
}

/** Returns to sign-in and removes all of the member's data from this phone. */
export async function endSession(services: DeviceServices): Promise<void> {
  useSessionStore.setState({ token: undefined, isExpired: false })
  await clearSessionData(services)
  clearMemberStores()
}
