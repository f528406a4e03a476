import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type PropsWithChildren, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { useServices } from '@/lib/services/services-context'

import { darkTheme, lightTheme, ThemeContext } from './theme-context'
import { useThemeStore } from './theme-store'

export function AppThemeProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const preference = useThemeStore((state) => state.preference)
  const systemScheme = useColorScheme()
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark'
  const theme = isDark ? darkTheme : lightTheme
  const navigationTheme = isDark ? DarkTheme : DefaultTheme
  const { background } = theme.colors

  useEffect(() => services.setNativeTheme(preference), [services, preference])
  useEffect(() => void setBackgroundColorAsync(background), [background])

  return (
    <ThemeContext value={theme}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  )
}
