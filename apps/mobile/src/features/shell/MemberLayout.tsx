import { useQuery } from '@tanstack/react-query'
import { Stack } from 'expo-router'

import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { NotificationEffects } from '@/features/notifications/NotificationEffects'
import { AccountContext, getAccountQuery } from '@/features/session/account-context'
import { useSessionStore } from '@/features/session/session-store'

import { SessionEffects } from './SessionEffects'

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const

export function MemberLayout() {
  const token = useSessionStore((state) => state.token)
  const accountQuery = useQuery({ ...getAccountQuery(), enabled: token !== undefined })

  if (token === undefined) return null
  if (!accountQuery.data) {
    return (
      <Screen>
        <QueryFallback query={accountQuery} skeleton={<SkeletonRows rowCount={8} />} />
      </Screen>
    )
  }
  return (
    <AccountContext value={accountQuery.data}>
      <SessionEffects token={token} />
      <NotificationEffects />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        })}
      />
    </AccountContext>
  )
}
