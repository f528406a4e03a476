import type { RealtimeEvent } from '@/api/generated'
import { getAccountQueryKey, listMembersQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { cacheCall } from '@/features/calls/call-cache'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { cacheNewMessage, replaceCachedMessage } from '@/features/messages/message-cache'
import { queryClient } from '@/lib/query/query-client'

export function applyRealtimeEvent(event: RealtimeEvent): void {
  switch (event.type) {
    case 'message.new':
      cacheNewMessage(event.message)
      break
    case 'message.delivery':
    case 'message.updated':
      replaceCachedMessage(event.message)
      break
    case 'conversation.updated':
      cacheConversation(event.conversation)
      break
    case 'call.state':
      cacheCall(event.call)
      break
    case 'assignment':
      void queryClient.invalidateQueries({ queryKey: listMembersQueryKey() })
      break
    case 'workspace.updated':
      void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
      void queryClient.invalidateQueries({ queryKey: listMembersQueryKey() })
      break
  }
}
