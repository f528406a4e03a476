import { QueryClientProvider } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ToastHost } from '@/components/ui/ToastHost'
import { startFileCleanup } from '@/features/attachments/attachment-queue'
import { useSessionStore } from '@/features/session/session-store'
import { queryClient } from '@/lib/query/query-client'
import { useServices } from '@/lib/services/services-context'
import { AppThemeProvider } from '@/theme/AppThemeProvider'

import { startApp } from './start-app'

export function RootLayout() {
  const services = useServices()
  const isSignedIn = useSessionStore((state) => state.token !== undefined)
  const [isStarted, setIsStarted] = useState(false)

  useEffect(() => {
    void startApp(services).then(() => setIsStarted(true))
  }, [services])
  useEffect(() => startFileCleanup(services.files), [services])

  if (!isStarted) return null
  return (
    <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(member)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="sign-in" />
              </Stack.Protected>
            </Stack>
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
