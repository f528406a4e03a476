import { computed, effect, type Signal, signal } from '@preact/signals'

import { WidgetApi } from '../api/client'
import { isOutage } from '../api/errors'
import type { WidgetConfig } from '../api/generated'
import { isOnline, isPageVisible } from '../lib/browser-state'
import { createStoredSignal } from '../lib/stored-signal'
import type { PreparedAttachment } from './attachments'
import { maintainConnection } from './connection'
import { trackLostAttachments } from './lost-attachments'
import { MessageHistory } from './message-history'
import { type QueuedMessage, SendQueue } from './send-queue'

export interface ContactDraft {
  name: string
  phone: string
}

/** The widget's state, and the effects that synchronize it with the server and other tabs. */
export class Chat {
  readonly api: WidgetApi
  readonly history: MessageHistory
  readonly queue: SendQueue
  readonly config = signal<WidgetConfig | null>(null)
  readonly isConfigUnreachable = signal(false)
  readonly isScrolledToEnd = signal(true)
  readonly attachment = signal<PreparedAttachment | null>(null)
  /** Null while the contact form is closed. */
  readonly contactDraft = signal<ContactDraft | null>(null)
  readonly hasSentMessage: Signal<boolean>
  readonly isCallbackDismissed: Signal<boolean>
  readonly isOpen: Signal<boolean>
  readonly draft: Signal<string>
  private readonly token: Signal<string | null>

  constructor(serverUrl: URL, workspaceId: string) {
    const prefix = `baton:${workspaceId}`
    this.token = createStoredSignal<string | null>('localStorage', `${prefix}:token`, null)
    this.hasSentMessage = createStoredSignal('localStorage', `${prefix}:sent`, false)
    this.isCallbackDismissed = createStoredSignal('localStorage', `${prefix}:callback`, false)
    this.isOpen = createStoredSignal('sessionStorage', `${prefix}:open`, false)
    this.draft = createStoredSignal('sessionStorage', `${prefix}:draft`, '')
    const queuedTexts = createStoredSignal<QueuedMessage[]>('localStorage', `${prefix}:queue`, [])

    this.api = new WidgetApi(serverUrl, workspaceId, this.token)
    this.history = new MessageHistory(this.api)
    this.queue = new SendQueue(this.api, queuedTexts, (message) => {
      this.history.addMessages([message])
      this.hasSentMessage.value = true
    })
    const notices = createStoredSignal<QueuedMessage[]>('sessionStorage', `${prefix}:files`, [])
    trackLostAttachments(this.queue.attachments, notices)
  }

  start(): void {
    void this.loadConfig()
    void this.queue.resumeSending()
    // Runs now, and when another tab sends the first message, before which there is no socket.
    this.hasSentMessage.subscribe(() => this.refreshHistory())
    this.token.subscribe((token) => {
      if (!token) this.clearConversation()
    })
    // The next handoff offers a call again.
    this.history.state.subscribe((state) => {
      if (state?.is_callback_offered === false) this.isCallbackDismissed.value = false
    })
    window.addEventListener('online', () => this.synchronize())
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) this.synchronize()
    })

    const hasConversation = computed(() => this.history.messages.value.length > 0)
    effect(() => {
      const token = this.token.value
      return token && hasConversation.value && isOnline.value
        ? this.connectSocket(token)
        : undefined
    })
    effect(() => this.removeStoredMessagesFromQueue())
    effect(() => this.sendReceipt())
    effect(() => this.guardUnsentAttachments())
  }

  /** Repeats the requests that an interruption can have failed. */
  synchronize(): void {
    if (!this.config.value) void this.loadConfig()
    this.refreshHistory()
    void this.queue.resumeSending()
  }

  setIsOpen(isOpen: boolean): void {
    this.isOpen.value = isOpen
    this.isScrolledToEnd.value = true
  }

  setIsScrolledToEnd(isScrolledToEnd: boolean): void {
    this.isScrolledToEnd.value = isScrolledToEnd
  }

  setDraft(draft: string): void {
    this.draft.value = draft
  }

  setAttachment(attachment: PreparedAttachment | null): void {
    this.attachment.value = attachment
  }

  setContactDraft(contactDraft: ContactDraft | null): void {
    this.contactDraft.value = contactDraft
  }

  dismissCallbackOffer(): void {
    this.contactDraft.value = null
    this.isCallbackDismissed.value = true
  }

  private async loadConfig(): Promise<void> {
    try {
      this.config.value = await this.api.getConfig()
    } catch (error) {
      this.isConfigUnreachable.value = isOutage(error)
      console.error('Baton widget: cannot load its configuration', error)
    }
  }

  private refreshHistory(): void {
    if (this.token.value) void this.history.refresh()
  }

  private clearConversation(): void {
    this.history.clear()
    this.hasSentMessage.value = false
  }

  private connectSocket(token: string): () => void {
    return maintainConnection({
      openSocket: () => this.api.openSocket(token),
      onOpen: () => this.synchronize(),
      // Where a proxy blocks sockets, this refresh still delivers replies.
      onClose: () => this.refreshHistory(),
      onStateChange: () => this.refreshHistory(),
      // No frame follows a failed refresh, or an admin turning the assistant off.
      onHeartbeat: () => {
        const { refreshFailure, state } = this.history
        if (refreshFailure.value || state.value?.is_assistant_answering) this.refreshHistory()
      },
    })
  }

  /** A send whose response was lost appears in the history while it is still queued. */
  private removeStoredMessagesFromQueue(): void {
    const storedClientIds = new Set(this.history.messages.value.map(({ client_id }) => client_id))
    for (const { clientId } of this.queue.messages.value) {
      if (storedClientIds.has(clientId)) this.queue.removeMessage(clientId)
    }
  }

  /** Asks before the page unloads, because queued files are not stored. */
  private guardUnsentAttachments(): (() => void) | undefined {
    if (this.queue.attachments.value.every(({ failure }) => failure?.kind === 'permanent')) return
    const requestConfirmation = (event: Event) => event.preventDefault()
    window.addEventListener('beforeunload', requestConfirmation)
    return () => window.removeEventListener('beforeunload', requestConfirmation)
  }

  private sendReceipt(): void {
    const lastMessage = this.history.messages.value.at(-1)
    if (!lastMessage || !this.history.state.value?.unread_count) return
    const isRead = this.isOpen.value && isPageVisible.value && this.isScrolledToEnd.value
    this.api
      .sendReceipt({ message_id: lastMessage.id, status: isRead ? 'read' : 'delivered' })
      // The next refresh repeats the receipt, because the count is still above zero.
      .catch((error) => console.warn('Baton widget: cannot send a receipt', error))
  }
}
