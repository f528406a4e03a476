import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Banner } from '@/components/ui/Banner'
import { useIsOnline } from '@/lib/connectivity'
import { useSocketStore } from '@/lib/realtime/use-realtime-connection'

interface ConnectionBannerProps {
  offlineMessage?: string
  isInset?: boolean
}

export function ConnectionBanner({
  offlineMessage = 'You’re offline. Reconnect to make changes.',
  isInset,
}: ConnectionBannerProps) {
  const isOnline = useIsOnline()
  // The first reconnection usually succeeds within a second, so it shows no banner.
  const isReconnecting = useSocketStore((state) => state.failureCount > 1)
  if (!isOnline)
    return <Banner icon={WifiOff} message={offlineMessage} isInset={isInset} isAnnounced />
  if (!isReconnecting) return null
  return (
    <Banner
      icon={RefreshCw}
      message="Can’t reach Baton. Reconnecting…"
      isInset={isInset}
      isAnnounced
    />
  )
}
