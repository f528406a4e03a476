import type { Signal } from '@preact/signals'

import { ApiError } from './errors'
import type {
  VisitorContactUpdate,
  VisitorMessage,
  VisitorMessagePage,
  VisitorReceiptRequest,
  VisitorTextRequest,
  VisitorTokenResponse,
  WidgetConfig,
} from './generated'

const REQUEST_TIMEOUT_MS = 15_000
const FILE_TIMEOUT_MS = 300_000
const SOCKET_SUBPROTOCOL = 'baton-visitor'

interface RequestOptions {
  json?: object
  form?: FormData
  timeoutMs?: number
}

export class WidgetApi {
  constructor(
    private readonly serverUrl: URL,
    private readonly workspaceId: string,
    private readonly token: Signal<string | null>,
  ) {}

  async getConfig(): Promise<WidgetConfig> {
    return (await this.sendRequest('GET', `workspaces/${this.workspaceId}`)).json()
  }

  async listMessages(cursor?: string): Promise<VisitorMessagePage> {
    const query = new URLSearchParams(cursor ? { cursor } : {})
    const response = await this.sendRequest('GET', `messages?${query}`)
    const page: VisitorMessagePage = await response.json()
    if (page.renewed_token) this.token.value = page.renewed_token
    return page
  }

  async sendText(json: VisitorTextRequest): Promise<VisitorMessage> {
    await this.ensureToken()
    return (await this.sendRequest('POST', 'messages', { json })).json()
  }

  async sendAttachment(clientId: string, file: File): Promise<VisitorMessage> {
    await this.ensureToken()
    const form = new FormData()
    form.set('file', file)
    const path = `attachments?client_id=${clientId}`
    return (await this.sendRequest('POST', path, { form, timeoutMs: FILE_TIMEOUT_MS })).json()
  }

  async sendReceipt(json: VisitorReceiptRequest): Promise<void> {
    await this.sendRequest('POST', 'receipts', { json })
  }

  async updateContact(json: VisitorContactUpdate): Promise<void> {
    await this.sendRequest('PATCH', 'contact', { json })
  }

  async downloadMedia(mediaId: string): Promise<Blob> {
    const options = { timeoutMs: FILE_TIMEOUT_MS }
    return (await this.sendRequest('GET', `media/${mediaId}`, options)).blob()
  }

  async downloadThumbnail(mediaId: string): Promise<Blob> {
    return (await this.sendRequest('GET', `media/${mediaId}/thumbnail`)).blob()
  }

  openSocket(token: string): WebSocket {
    const url = new URL('widget/ws', this.serverUrl).href.replace(/^http/, 'ws')
    return new WebSocket(url, [SOCKET_SUBPROTOCOL, token])
  }

  private async ensureToken(): Promise<void> {
    if (this.token.peek()) return
    const response = await this.sendRequest('POST', `workspaces/${this.workspaceId}/visitors`)
    const { token }: VisitorTokenResponse = await response.json()
    // Another tab can store its token during the request.
    this.token.value ??= token
  }

  private async sendRequest(
    method: string,
    path: string,
    { json, form, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Response> {
    const token = this.token.peek()
    const response = await fetch(new URL(`widget/${path}`, this.serverUrl), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(json && { 'Content-Type': 'application/json' }),
      },
      body: json ? JSON.stringify(json) : form,
      credentials: 'omit',
      signal: AbortSignal.timeout(timeoutMs),
    })
    if (response.ok) return response
    // The token has expired or the server's key has changed. The next message starts a new chat.
    if (response.status === 401) this.token.value = null
    // Reverse proxies answer in plain text or HTML.
    throw new ApiError(response.status, await response.json().catch(() => ({})))
  }
}
