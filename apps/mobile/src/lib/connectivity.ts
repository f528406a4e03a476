import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** Connects TanStack Query, which listens only to browser events, to the phone's state. */
export function observeDeviceState(apiUrl: string): void {
  // The default reachability address belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  )
  focusManager.setEventListener((setFocused) => {
    // iOS starts the app in the background when an upload finishes after the app was closed.
    setFocused(AppState.currentState !== 'background')
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background')
      // iOS does not report a network change that happened in the background.
      if (state === 'active') void NetInfo.refresh()
    })
    return () => subscription.remove()
  })
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
}
