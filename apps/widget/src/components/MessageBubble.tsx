import { Bot, Check } from 'lucide-preact'

import type { WidgetApi } from '../api/client'
import type { MessageSender, VisitorMessage } from '../api/generated'
import { formatTime } from '../lib/format'
import { DocumentAttachment } from './DocumentAttachment'
import { MessageText } from './MessageText'
import { VisualAttachment } from './VisualAttachment'

interface MessageBubbleProps {
  api: WidgetApi
  message: VisitorMessage
  businessName: string
}

const SENDER_NAMES: Partial<Record<MessageSender, string>> = { customer: 'You', bot: 'Assistant' }

export function MessageBubble({ api, message, businessName }: MessageBubbleProps) {
  const { sender, media, quote } = message
  const isOwn = sender === 'customer'
  const isVisual = message.type === 'image' || message.type === 'video'
  const Attachment = isVisual ? VisualAttachment : DocumentAttachment

  return (
    <article className={`bubble ${sender} ${isVisual ? 'visual' : ''}`}>
      <p className={isOwn ? 'visually-hidden' : 'sender'}>
        {sender === 'bot' && <Bot size={14} />}
        {SENDER_NAMES[sender] ?? message.agent_first_name ?? businessName}
      </p>
      {quote && (
        <blockquote>
          <b>{SENDER_NAMES[quote.sender] ?? businessName}</b>
          <span dir="auto">{quote.preview}</span>
        </blockquote>
      )}
      {media && <Attachment api={api} media={media} />}
      <MessageText text={message.body} />
      <p className="meta">
        <time dateTime={message.created_at}>{formatTime(message.created_at)}</time>
        {isOwn && <Check size={14} role="img" aria-label="Sent" />}
      </p>
    </article>
  )
}
