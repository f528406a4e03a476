import type { CallResponse, CallState } from '@/api/generated'
import { getCallingStatusOptions, getCallOptions } from '@/api/generated/@tanstack/react-query.gen'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import { queryClient } from '@/lib/query/query-client'

const STATE_ORDER: CallState[] = [
  'dialing_agent',
  'agent_answered',
  'dialing_customer',
  'connected',
  'completed',
  'failed',
]

export function getCallQuery(callId: string) {
  return getCallOptions({ path: { call_id: callId } })
}

/** Never stale by age: `cacheCall` and each socket reconnection invalidate it. */
export function getCallingStatusQuery() {
  return { ...getCallingStatusOptions(), staleTime: Infinity }
}

/** Stores a call from an event or a response, unless a later state is already stored. */
export function cacheCall(call: CallResponse): void {
  function selectLaterCall(cached = call): CallResponse {
    return STATE_ORDER.indexOf(cached.state) > STATE_ORDER.indexOf(call.state) ? cached : call
  }

  const { queryKey } = getCallQuery(call.id)
  queryClient.setQueryData(queryKey, selectLaterCall)
  updateCachedQuery(queryKey, selectLaterCall)
  void queryClient.invalidateQueries({ queryKey: getCallingStatusQuery().queryKey })
}
