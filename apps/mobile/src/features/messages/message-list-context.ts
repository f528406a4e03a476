import { createContext, use } from 'react'

import type { MessageResponse } from '@/api/generated'

export interface MessageMenuTarget {
  text: string
  /** Present when a reply can quote it. */
  quotableMessage?: MessageResponse
}

/** What each row needs from its conversation. A change renders every visible row again. */
interface MessageListContextValue {
  contactName: string
  isWindowOpen: boolean
  /** Whether the reply composer is available. */
  canReply: boolean
  showMessage: (messageId: string) => void
  openMenu: (target: MessageMenuTarget) => void
}

export const MessageListContext = createContext<MessageListContextValue | null>(null)

export function useMessageListContext(): MessageListContextValue {
  const value = use(MessageListContext)
  if (!value) throw new Error('useMessageListContext requires a MessageListContext provider')
  return value
}
