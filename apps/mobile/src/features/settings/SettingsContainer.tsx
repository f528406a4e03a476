import { useState } from 'react'

import { useAccount } from '@/features/session/account-context'
import { setThemePreference, useThemeStore } from '@/theme/theme-store'

import { SettingsView } from './SettingsView'
import { SignOutSheet } from './SignOutSheet'

export function SettingsContainer() {
  const account = useAccount()
  const themePreference = useThemeStore((state) => state.preference)
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)
  return (
    <>
      <SettingsView
        account={account}
        themePreference={themePreference}
        onChangeTheme={setThemePreference}
        onSignOut={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  )
}
