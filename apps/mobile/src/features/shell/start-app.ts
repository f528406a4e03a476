import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_400Regular_Italic } from '@expo-google-fonts/geist/400Regular_Italic'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Geist_600SemiBold_Italic } from '@expo-google-fonts/geist/600SemiBold_Italic'
import { loadAsync as loadFonts } from 'expo-font'

import { configureApiClient } from '@/api/client'
import { expireSession, restoreSession, useSessionStore } from '@/features/session/session-store'
import { observeDeviceState } from '@/lib/connectivity'
import { restorePersistedStores } from '@/lib/persisted-store'
import { restoreQueries } from '@/lib/query/persistence'
import type { DeviceServices } from '@/lib/services/services-context'

const FONTS = {
  Geist_400Regular,
  Geist_400Regular_Italic,
  Geist_500Medium,
  Geist_600SemiBold,
  Geist_600SemiBold_Italic,
}

/** Loads what the first screen needs from the phone. It waits for no request. */
export async function startApp(services: DeviceServices): Promise<void> {
  configureApiClient({
    apiUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onTokenRejected: () => void expireSession(services),
  })
  observeDeviceState(services.apiUrl)
  // The app works after any of these fails: with system fonts, an empty cache or a new sign-in.
  await Promise.allSettled([
    loadFonts(FONTS),
    restoreQueries(),
    restorePersistedStores().then(() => restoreSession(services)),
  ])
}
