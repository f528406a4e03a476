import { type PropsWithChildren, useState } from 'react'

import type { ConversationResponse } from '@/api/generated'
import { isWindowOpen } from '@/features/conversation/reply-window'
import { useClockValue } from '@/lib/clock'
import { playLightHaptic } from '@/lib/haptics'

import { MessageListContext, type MessageMenuTarget } from './message-list-context'
import { MessageMenu } from './MessageMenu'

interface MessageListProviderProps extends PropsWithChildren {
  conversation: ConversationResponse
  showMessage: (messageId: string) => void
}

/** Supplies the rows' context and their one shared menu. */
export function MessageListProvider({
  conversation,
  showMessage,
  children,
}: MessageListProviderProps) {
  const canSendText = useClockValue((now) => isWindowOpen(conversation, now))
  const [menuTarget, setMenuTarget] = useState<MessageMenuTarget>({ text: '' })
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function openMenu(target: MessageMenuTarget): void {
    if (target.text === '' && !target.quotableMessage) return
    playLightHaptic()
    setMenuTarget(target)
    setIsMenuOpen(true)
  }

  return (
    <MessageListContext
      value={{
        contactName: conversation.contact.name,
        isWindowOpen: canSendText,
        canReply: canSendText && conversation.mode === 'human',
        showMessage,
        openMenu,
      }}
    >
      {children}
      <MessageMenu target={menuTarget} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </MessageListContext>
  )
}
