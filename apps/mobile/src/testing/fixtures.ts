import type {
  AccountResponse,
  ConversationResponse,
  LoginResponse,
  MessageResponse,
} from '@/api/generated'

import replayLogin from '../../../../dev/replay_login.json'

export const loginResponse = replayLogin as LoginResponse
export const account: AccountResponse = {
  member: loginResponse.member,
  workspace: loginResponse.workspace,
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, next_cursor: nextCursor }
}

export function buildConversation(
  overrides: Partial<ConversationResponse> = {},
): ConversationResponse {
  const now = new Date().toISOString()
  return {
    id: 'conversation-priya',
    workspace_id: account.workspace.id,
    contact_id: 'contact-priya',
    contact: { id: 'contact-priya', name: 'Priya Nair', phone: '+447700900123' },
    source: 'whatsapp',
    status: 'open',
    mode: 'bot',
    assignee_member_id: null,
    assignee_name: null,
    awaiting_reply_since: null,
    snoozed_until: null,
    has_failed_delivery: false,
    last_message_at: now,
    last_message_sender: 'customer',
    last_message_member_id: null,
    last_preview: 'The lid arrived cracked.',
    last_customer_message_id: 'message-1',
    last_customer_message_at: now,
    last_read_at: '2026-01-01T00:00:00Z',
    unread_count: 0,
    ...overrides,
  }
}

export function buildMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    id: 'message-1',
    conversation_id: 'conversation-priya',
    sender: 'customer',
    member_id: null,
    member_name: null,
    type: 'text',
    body: 'The lid arrived cracked.',
    media_id: null,
    media: null,
    template_id: null,
    details: null,
    event_kind: null,
    quoted_message_id: null,
    quoted_message: null,
    is_quote_unavailable: false,
    reaction: null,
    edited_at: null,
    deleted_at: null,
    external_id: null,
    delivery: 'delivered',
    delivery_failure: null,
    created_at: new Date().toISOString(),
    provider_sent_at: null,
    ...overrides,
  }
}
