import { isSameDay } from 'date-fns/isSameDay'

import type { MessageResponse } from '@/api/generated'
import type { QueuedMessage } from '@/features/send-queue/send-queue-store'

export type TimelineItem =
  | { kind: 'day'; key: string; timestamp: string }
  | { kind: 'event' | 'message'; key: string; message: MessageResponse }
  | { kind: 'queued'; key: string; entry: QueuedMessage }

export function getDisplayTimestamp(message: MessageResponse): string {
  return message.provider_sent_at ?? message.created_at
}

/** Lists `messages` (newest first) from oldest to newest, then the queue, with day separators. */
export function buildTimeline(
  messages: MessageResponse[],
  queuedMessages: QueuedMessage[],
): TimelineItem[] {
  const items: TimelineItem[] = []
  let previousTimestamp: string | undefined

  function appendItem(item: TimelineItem, timestamp: string): void {
    if (!previousTimestamp || !isSameDay(previousTimestamp, timestamp)) {
      items.push({ kind: 'day', key: `day-${item.key}`, timestamp })
    }
    items.push(item)
    previousTimestamp = timestamp
  }

  for (const message of [...messages].reverse()) {
    const kind = message.type === 'event' ? 'event' : 'message'
    appendItem({ kind, key: message.id, message }, getDisplayTimestamp(message))
  }
  const storedIds = new Set(messages.map((message) => message.id))
  for (const entry of queuedMessages.filter(({ request }) => !storedIds.has(request.id))) {
    appendItem({ kind: 'queued', key: entry.request.id, entry }, entry.queuedAt)
  }
  return items
}
