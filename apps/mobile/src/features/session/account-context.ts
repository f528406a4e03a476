import { createContext, use } from 'react'

import type { AccountResponse } from '@/api/generated'
import { getAccountOptions } from '@/api/generated/@tanstack/react-query.gen'
import { persistQuery } from '@/lib/query/persistence'

export const AccountContext = createContext<AccountResponse | null>(null)

export function getAccountQuery() {
  return { ...getAccountOptions(), ...persistQuery('always') }
}

/** Returns the signed-in member and their workspace. */
export function useAccount(): AccountResponse {
  const account = use(AccountContext)
  if (!account) throw new Error('useAccount requires an AccountContext provider')
  return account
}
