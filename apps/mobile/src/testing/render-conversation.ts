import type { ConversationResponse, MessageResponse } from '@/api/generated'

import { buildConversation, buildMessage, buildPage } from './fixtures'
import { renderApp, type RenderAppOptions } from './render-app'
import { type RouteHandlers, stubApi } from './stub-api'

export const CONVERSATION_PATH = '/conversations/conversation-priya'

export interface ConversationOptions extends RenderAppOptions {
  conversation?: Partial<ConversationResponse>
  /** Newest first. */
  messages?: MessageResponse[]
  handlers?: RouteHandlers
}

/** Opens the app at Priya's conversation, and returns the array that receives its requests. */
export async function renderConversation({
  conversation,
  messages = [buildMessage()],
  handlers,
  ...appOptions
}: ConversationOptions = {}) {
  const storedConversation = buildConversation(conversation)
  const requests = stubApi({
    [`GET ${CONVERSATION_PATH}`]: () => storedConversation,
    [`GET ${CONVERSATION_PATH}/messages`]: () => buildPage(messages),
    ...handlers,
  })
  await renderApp(CONVERSATION_PATH, appOptions)
  return requests
}
