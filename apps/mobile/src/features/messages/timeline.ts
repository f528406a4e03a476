import { isSameDay } from 'date-fns/isSameDay'
import { max } from 'date-fns/max'

import type { MessageResponse } from '@/api/generated'
import type { QueuedMessage } from '@/features/send-queue/send-queue-store'

export type TimelineItem =
  | { kind: 'day'; key: string; timestamp: string }
  | { kind: 'unread'; key: string }
  | { kind: 'event' | 'message'; key: string; message: MessageResponse }
  | { kind: 'queued'; key: string; entry: QueuedMessage }

interface TimelineContent {
  /** Newest first. */
  messages: MessageResponse[]
  queuedMessages: QueuedMessage[]
  firstUnreadMessageId?: string
  hasOlderPage: boolean
}

export function getDisplayTimestamp(message: MessageResponse): string {
  return message.provider_sent_at ?? message.created_at
}

/** Lists the messages from oldest to newest, then the queue, with their separators. */
export function buildTimeline({
  messages,
  queuedMessages,
  firstUnreadMessageId,
  hasOlderPage,
}: TimelineContent): TimelineItem[] {
  const items: TimelineItem[] = []
  let previousTimestamp: string | undefined

  function appendItem(item: TimelineItem, timestamp: string): void {
    // The list keeps its position by its first visible item, so that item must still exist after
    // an older page loads. A separator above the oldest loaded message might not.
    const startsDay = previousTimestamp ? !isSameDay(previousTimestamp, timestamp) : !hasOlderPage
    if (startsDay) items.push({ kind: 'day', key: `day-${item.key}`, timestamp })
    if (item.key === firstUnreadMessageId) items.push({ kind: 'unread', key: 'unread' })
    items.push(item)
    previousTimestamp = timestamp
  }

  for (const message of [...messages].reverse()) {
    const kind = message.type === 'event' ? 'event' : 'message'
    appendItem({ kind, key: message.id, message }, getDisplayTimestamp(message))
  }
  const storedIds = new Set(messages.map((message) => message.id))
  for (const entry of queuedMessages.filter(({ request }) => !storedIds.has(request.id))) {
    // The queue follows the stored messages even when it is older, and must not repeat a day.
    const timestamp = max([entry.queuedAt, previousTimestamp ?? entry.queuedAt]).toISOString()
    appendItem({ kind: 'queued', key: entry.request.id, entry }, timestamp)
  }
  return items
}

/** Returns the newest customer message at or before `lastIndex`. */
export function findLastCustomerMessage(
  items: TimelineItem[],
  lastIndex: number,
): MessageResponse | undefined {
  return items
    .slice(0, lastIndex + 1)
    .flatMap((item) => (item.kind === 'message' ? [item.message] : []))
    .findLast((message) => message.sender === 'customer')
}
