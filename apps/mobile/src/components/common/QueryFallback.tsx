import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { getErrorMessage } from '@/api/errors'
import { EmptyState } from '@/components/ui/EmptyState'

export interface QueryFallbackProps {
  query: { error: unknown; isPaused: boolean; isFetching: boolean; refetch: () => unknown }
  skeleton: ReactNode
}

/** What a query without data shows: its skeleton, an offline notice or an error with Retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (query.isPaused) {
    return <EmptyState icon={WifiOff} message="This will load when you’re back online." />
  }
  if (query.error && !query.isFetching) {
    const action = { label: 'Retry', onPress: () => void query.refetch() }
    return <EmptyState icon={CircleAlert} message={getErrorMessage(query.error)} action={action} />
  }
  return skeleton
}
