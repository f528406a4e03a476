import { computed, type Signal, signal } from '@preact/signals'

import type { WidgetApi } from '../api/client'
import type { VisitorMessage } from '../api/generated'
import { describeFailure, type Failure } from './failures'

// A visitor who returns later may no longer want an old message sent.
const MAX_AUTOMATIC_RETRY_AGE_MS = 60 * 60_000

export interface QueuedMessage {
  clientId: string
  body: string
  file?: File
  queuedAt: number
  failure?: Failure
}

function generateClientId(): string {
  // `crypto.randomUUID` is missing on http pages.
  return crypto.getRandomValues(new Uint32Array(4)).join('-')
}

/** Sends in order. The server stores a `clientId` once, so any tab can repeat any send. */
export class SendQueue {
  // Web Storage cannot hold files, so they are kept apart from the stored texts.
  readonly attachments = signal<QueuedMessage[]>([])
  readonly messages = computed(() =>
    [...this.attachments.value, ...this.texts.value].sort(
      (first, second) => first.queuedAt - second.queuedAt,
    ),
  )
  private isSending = false

  constructor(
    private readonly api: Pick<WidgetApi, 'sendText' | 'sendAttachment'>,
    private readonly texts: Signal<QueuedMessage[]>,
    private readonly onSent: (message: VisitorMessage) => void,
  ) {}

  enqueueMessage(content: Pick<QueuedMessage, 'body' | 'file'>): Promise<void> {
    const list = content.file ? this.attachments : this.texts
    list.value = [...list.value, { ...content, clientId: generateClientId(), queuedAt: Date.now() }]
    return this.resumeSending()
  }

  retryMessage(clientId: string): Promise<void> {
    this.setFailure(clientId, undefined)
    return this.sendPendingMessages()
  }

  /** Sends the pending messages and the recent ones that failed in an outage. */
  resumeSending(): Promise<void> {
    for (const { clientId, failure, queuedAt } of this.messages.value) {
      if (failure?.kind === 'outage' && Date.now() - queuedAt < MAX_AUTOMATIC_RETRY_AGE_MS) {
        this.setFailure(clientId, undefined)
      }
    }
    return this.sendPendingMessages()
  }

  removeMessage(clientId: string): void {
    this.updateLists((list) => list.filter((message) => message.clientId !== clientId))
  }

  private async sendPendingMessages(): Promise<void> {
    const message = this.messages.value.find(({ failure }) => !failure)
    if (!message || this.isSending) return
    this.isSending = true
    await this.sendMessage(message)
    this.isSending = false
    await this.sendPendingMessages()
  }

  private async sendMessage({ clientId, body, file }: QueuedMessage): Promise<void> {
    try {
      const storedMessage = file
        ? await this.api.sendAttachment(clientId, file)
        : await this.api.sendText({ client_id: clientId, body })
      this.onSent(storedMessage)
      this.removeMessage(clientId)
    } catch (error) {
      this.setFailure(clientId, describeFailure(error))
    }
  }

  private setFailure(clientId: string, failure: Failure | undefined): void {
    this.updateLists((list) =>
      list.map((message) => (message.clientId === clientId ? { ...message, failure } : message)),
    )
  }

  private updateLists(update: (list: QueuedMessage[]) => QueuedMessage[]): void {
    this.texts.value = update(this.texts.value)
    this.attachments.value = update(this.attachments.value)
  }
}
