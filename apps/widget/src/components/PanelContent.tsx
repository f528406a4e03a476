import { CircleAlert, MessagesSquare, WifiOff } from 'lucide-preact'

import type { Chat } from '../chat/chat'
import { isOnline } from '../lib/browser-state'
import { MessageList } from './MessageList'

function getConnectionNotice({ history }: Chat): string | null {
  if (!isOnline.value) return 'You’re offline. We’ll catch up when you’re back.'
  const failure = history.refreshFailure.value
  if (!failure || !history.state.value) return null
  return failure.kind === 'outage' ? 'Reconnecting…' : failure.text
}

function LoadFailure({ text, onRetry }: { text: string; onRetry: () => void }) {
  return (
    <div className="empty-state" role="alert">
      <span className="empty-icon">
        <CircleAlert />
      </span>
      <h3>The chat didn’t load</h3>
      <p>{text}</p>
      <button className="button primary" onClick={onRetry}>
        Retry
      </button>
    </div>
  )
}

function Conversation({ chat }: { chat: Chat }) {
  const config = chat.config.value
  const { messages, state, refreshFailure } = chat.history
  const retryLoad = () => chat.synchronize()

  if (!config) return <LoadFailure text="Check your connection." onRetry={retryLoad} />
  if (messages.value.length > 0 || chat.queue.messages.value.length > 0) {
    return <MessageList chat={chat} businessName={config.name} />
  }
  if (chat.hasSentMessage.value && !state.value) {
    if (refreshFailure.value) {
      return <LoadFailure text={refreshFailure.value.text} onRetry={retryLoad} />
    }
    return (
      <div className="skeleton" role="progressbar" aria-label="Loading messages">
        <span />
        <span />
        <span />
      </div>
    )
  }
  return (
    <div className="empty-state">
      <span className="empty-icon">
        <MessagesSquare />
      </span>
      <h3>How can we help?</h3>
      <p>
        {config.assistant_enabled
          ? 'Our assistant answers right away, and brings in our team when you need a person.'
          : 'Send us a message, and our team will reply here.'}
      </p>
    </div>
  )
}

export function PanelContent({ chat }: { chat: Chat }) {
  const notice = getConnectionNotice(chat)
  return (
    <div className="surface">
      <div role="status">
        {notice && (
          <p className="banner">
            <WifiOff size={16} />
            {notice}
          </p>
        )}
      </div>
      <Conversation chat={chat} />
    </div>
  )
}
