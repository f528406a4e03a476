import { ArrowDown, Bot } from 'lucide-preact'
import { Fragment } from 'preact'
import { useLayoutEffect, useRef } from 'preact/hooks'

import type { Chat } from '../chat/chat'
import { formatDay } from '../lib/format'
import { CallbackOffer } from './CallbackOffer'
import { MessageBubble } from './MessageBubble'
import { QueuedBubble } from './QueuedBubble'
import { useRequest } from './use-request'

const END_THRESHOLD_PX = 40

function EarlierMessagesButton({ chat }: { chat: Chat }) {
  const { isLoading, failure, runRequest } = useRequest()
  return (
    <div className="earlier-messages">
      <button
        className="button"
        aria-busy={isLoading}
        onClick={() => runRequest(() => chat.history.loadEarlierMessages())}
      >
        {isLoading ? 'Loading…' : 'Show earlier messages'}
      </button>
      {failure && <p className="error-text">Not loaded. {failure.text}</p>}
    </div>
  )
}

export function MessageList({ chat, businessName }: { chat: Chat; businessName: string }) {
  // The scroller is a reversed column: offset 0 is its end, where it stays as content grows.
  const scrollerRef = useRef<HTMLDivElement>(null)
  const messages = chat.history.messages.value
  const state = chat.history.state.value
  const queuedMessages = chat.queue.messages.value
  const sendingClientId = queuedMessages.findLast(({ failure }) => !failure)?.clientId
  const days = messages.map((message) => formatDay(message.created_at))

  useLayoutEffect(() => {
    if (sendingClientId) scrollerRef.current?.scrollTo({ top: 0 })
  }, [sendingClientId])

  return (
    <>
      <div
        ref={scrollerRef}
        className="scroller"
        role="region"
        aria-label="Conversation"
        tabIndex={0}
        onScroll={({ currentTarget }) =>
          chat.setIsScrolledToEnd(currentTarget.scrollTop > -END_THRESHOLD_PX)
        }
      >
        <div className="stack">
          {chat.history.earlierCursor.value && <EarlierMessagesButton chat={chat} />}
          <div className="stack" role="log" aria-label="Chat history">
            {messages.map((message, index) => (
              <Fragment key={message.id}>
                {days[index] !== days[index - 1] && <p className="day caption">{days[index]}</p>}
                <MessageBubble api={chat.api} message={message} businessName={businessName} />
              </Fragment>
            ))}
          </div>
          {queuedMessages.map((message) => (
            <QueuedBubble key={message.clientId} queue={chat.queue} message={message} />
          ))}
          <p className="answering" role="status">
            {state?.is_assistant_answering && (
              <>
                <Bot size={16} />
                The assistant is answering…
              </>
            )}
          </p>
          <CallbackOffer chat={chat} />
        </div>
      </div>
      {!chat.isScrolledToEnd.value && Boolean(state?.unread_count) && (
        <button
          className="button primary new-messages"
          onClick={() => scrollerRef.current?.scrollTo({ top: 0 })}
        >
          <ArrowDown size={16} />
          New messages
        </button>
      )}
    </>
  )
}
