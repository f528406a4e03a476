import { batch, signal } from '@preact/signals'

import type { WidgetApi } from '../api/client'
import type { VisitorConversationState, VisitorMessage, VisitorMessagePage } from '../api/generated'
import { describeFailure, type Failure } from './failures'

function compareMessages(first: VisitorMessage, second: VisitorMessage): number {
  // `Date` drops microseconds, so the text breaks a tie.
  return (
    Date.parse(first.created_at) - Date.parse(second.created_at) ||
    first.created_at.localeCompare(second.created_at)
  )
}

/** The stored messages that have been loaded: the latest ones, oldest first, without gaps. */
export class MessageHistory {
  readonly messages = signal<VisitorMessage[]>([])
  /** Null until the first refresh succeeds. */
  readonly state = signal<VisitorConversationState | null>(null)
  readonly earlierCursor = signal<string | null>(null)
  readonly refreshFailure = signal<Failure | null>(null)
  private isRefreshing = false
  private isStale = false

  constructor(private readonly api: Pick<WidgetApi, 'listMessages'>) {}

  /** Requests run one at a time, so that an old response never replaces a newer one. */
  async refresh(): Promise<void> {
    this.isStale = true
    if (this.isRefreshing) return
    this.isRefreshing = true
    while (this.isStale) {
      this.isStale = false
      try {
        const page = await this.api.listMessages()
        batch(() => this.applyLatestPage(page))
      } catch (error) {
        this.refreshFailure.value = describeFailure(error)
      }
    }
    this.isRefreshing = false
  }

  async loadEarlierMessages(): Promise<void> {
    const cursor = this.earlierCursor.value
    if (!cursor) return
    const page = await this.api.listMessages(cursor)
    if (cursor !== this.earlierCursor.value) return
    this.addMessages(page.items)
    this.earlierCursor.value = page.next_cursor
  }

  addMessages(newMessages: VisitorMessage[]): void {
    const allMessages = [...this.messages.value, ...newMessages]
    const messagesById = new Map(allMessages.map((message) => [message.id, message]))
    this.messages.value = [...messagesById.values()].sort(compareMessages)
  }

  clear(): void {
    this.messages.value = []
    this.state.value = this.earlierCursor.value = this.refreshFailure.value = null
  }

  private applyLatestPage(page: VisitorMessagePage): void {
    const oldestMessage = page.items.at(-1)
    const loadedMessages = this.messages.value
    if (oldestMessage && !loadedMessages.some((message) => message.id === oldestMessage.id)) {
      // Messages can be missing before this page, so paging starts again from it.
      this.messages.value = loadedMessages.filter(
        (message) => compareMessages(message, oldestMessage) > 0,
      )
      this.earlierCursor.value = page.next_cursor
    }
    this.addMessages(page.items)
    this.state.value = page.state
    this.refreshFailure.value = null
  }
}
