import { createPersistedStore } from '@/lib/persisted-store'

export type ThemePreference = 'system' | 'light' | 'dark'

export const useThemeStore = createPersistedStore<{ preference: ThemePreference }>('theme', {
  preference: 'system',
})

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference })
}
