import { useQuery } from '@tanstack/react-query'
import { Stack } from 'expo-router'

import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { ToastHost } from '@/components/ui/ToastHost'
import { NotificationEffects } from '@/features/notifications/NotificationEffects'
import { AccountContext, getAccountQuery } from '@/features/session/account-context'
import { useSessionStore } from '@/features/session/session-store'

import { getScreenOptions } from './screen-options'
import { SessionEffects } from './SessionEffects'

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
        screenOptions={({ route, navigation }) =>
          getScreenOptions(route, navigation.getState().routes)
        }
        screenLayout={({ options, children }) => (
          <>
            {children}
            {options.presentation && <ToastHost />}
          </>
        )}
      />
    </AccountContext>
  )
}
