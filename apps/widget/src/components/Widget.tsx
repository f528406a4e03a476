import { ChevronDown, MessageCircle } from 'lucide-preact'
import { useRef, useState } from 'preact/hooks'

import type { Chat } from '../chat/chat'
import { Panel } from './Panel'

const MAX_BADGE_COUNT = 99

export function Widget({ chat }: { chat: Chat }) {
  const launcherRef = useRef<HTMLButtonElement>(null)
  // A panel that stays open across a navigation must not take focus from the new page.
  const [isOpenedByVisitor, setIsOpenedByVisitor] = useState(false)
  const isOpen = chat.isOpen.value
  const unreadCount = isOpen ? 0 : (chat.history.state.value?.unread_count ?? 0)

  function togglePanel(): void {
    setIsOpenedByVisitor(true)
    chat.setIsOpen(!isOpen)
  }

  function closePanel(): void {
    chat.setIsOpen(false)
    launcherRef.current?.focus()
  }

  // A page that the server refuses gets no launcher.
  if (!chat.config.value && !chat.isConfigUnreachable.value) return null
  return (
    <div className="root" lang="en" dir="ltr">
      <button
        ref={launcherRef}
        className="launcher"
        aria-label={unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat'}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        onClick={togglePanel}
      >
        {isOpen ? <ChevronDown size={26} /> : <MessageCircle size={26} />}
        {unreadCount > 0 && (
          <span className="badge">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </span>
        )}
      </button>
      <span role="status" className="visually-hidden">
        {unreadCount > 0 && `Unread chat messages: ${unreadCount}`}
      </span>
      {isOpen && <Panel chat={chat} shouldTakeFocus={isOpenedByVisitor} onClose={closePanel} />}
    </div>
  )
}
