import type { WhatsAppChannelResponse } from '@/api/generated'
import { getWhatsappChannelQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query/query-client'

export function cacheWhatsAppChannel(channel: WhatsAppChannelResponse): void {
  queryClient.setQueryData(getWhatsappChannelQueryKey(), channel)
}
