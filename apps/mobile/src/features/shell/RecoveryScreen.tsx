import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'

import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { clearQueries } from '@/lib/query/persistence'
import { AppThemeProvider } from '@/theme/AppThemeProvider'

export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  // A cached response can be the cause of the render error.
  const reloadApp = () => void clearQueries().then(retry)
  return (
    <AppThemeProvider>
      <Screen>
        <EmptyState
          icon={CircleAlert}
          message="Something went wrong. Your drafts and unsent messages are safe."
          action={{ label: 'Reload Baton', onPress: reloadApp }}
        />
      </Screen>
    </AppThemeProvider>
  )
}
