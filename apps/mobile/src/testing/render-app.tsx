import { act, render, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'

import type { AccountResponse, RealtimeEvent } from '@/api/generated'
import { startSession } from '@/features/session/session-store'
import { dispatchRealtimeEvent } from '@/lib/realtime/events'
import { type DeviceServices, ServicesContext } from '@/lib/services/services-context'

import { account as adminAccount, loginResponse } from './fixtures'
import { createTestServices } from './test-services'

export interface RenderAppOptions {
  /** Null starts the app signed out. */
  account?: AccountResponse | null
  services?: DeviceServices
}

/** Renders the whole app, with its real routes, at `path`. */
export async function renderApp(
  path: string,
  { account = adminAccount, services = createTestServices() }: RenderAppOptions = {},
) {
  if (account) await startSession(services, { ...account, token: loginResponse.token })
  const result = render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </ServicesContext>,
  )
  await waitFor(() => expect(result.toJSON()).not.toBeNull())
  return result
}

export function receiveEvent(event: RealtimeEvent): void {
  act(() => dispatchRealtimeEvent(event))
}
