import type { WebChannelResponse } from '@/api/generated'
import { getWebChannelQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query/query-client'

export function cacheWebChannel(channel: WebChannelResponse): void {
  queryClient.setQueryData(getWebChannelQueryKey(), channel)
}
