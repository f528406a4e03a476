import { addHours } from 'date-fns/addHours'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'

import type { ConversationResponse } from '@/api/generated'

const WINDOW_HOURS = 24
const WARNING_MINUTES = 120

/** Minutes until WhatsApp stops accepting free text. Infinite for a web chat. */
function getMinutesLeft(conversation: ConversationResponse, now: Date): number {
  if (conversation.source === 'web') return Infinity
  if (conversation.last_customer_message_at === null) return 0
  const closesAt = addHours(conversation.last_customer_message_at, WINDOW_HOURS)
  return Math.max(0, differenceInMinutes(closesAt, now, { roundingMethod: 'ceil' }))
}

function formatTimeLeft(minutesLeft: number): string {
  return minutesLeft > 60
    ? `${Math.floor((minutesLeft - 1) / 60)} h left`
    : `${minutesLeft} min left`
}

export function isWindowOpen(conversation: ConversationResponse, now: Date): boolean {
  return getMinutesLeft(conversation, now) > 0
}

export function formatWindowStatus(conversation: ConversationResponse, now: Date): string | null {
  if (conversation.source === 'web') return null
  const minutesLeft = getMinutesLeft(conversation, now)
  return minutesLeft > 0 ? `${formatTimeLeft(minutesLeft)} to reply` : 'reply window closed'
}

export function formatWindowWarning(conversation: ConversationResponse, now: Date): string | null {
  const minutesLeft = getMinutesLeft(conversation, now)
  const isClosingSoon = minutesLeft > 0 && minutesLeft <= WARNING_MINUTES
  return isClosingSoon && conversation.status !== 'closed' ? formatTimeLeft(minutesLeft) : null
}
