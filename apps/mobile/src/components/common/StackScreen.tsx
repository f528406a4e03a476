import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { PropsWithChildren } from 'react'

import { Banner } from '@/components/ui/Banner'
import { Screen } from '@/components/ui/Screen'
import { StackHeader, type StackHeaderProps } from '@/components/ui/StackHeader'

import { ConnectionBanner } from './ConnectionBanner'

interface StackScreenProps extends StackHeaderProps, PropsWithChildren {
  offlineMessage?: string
  /** An error that belongs to no field. It stays visible while the content scrolls. */
  error?: string | null
}

/** A pushed screen: its header, its connection and error banners, and its content. */
export function StackScreen({ offlineMessage, error, children, ...headerProps }: StackScreenProps) {
  return (
    <Screen>
      <StackHeader {...headerProps} />
      <ConnectionBanner offlineMessage={offlineMessage} isInset />
      {error && <Banner icon={CircleAlert} color="error" message={error} isInset isAnnounced />}
      {children}
    </Screen>
  )
}
