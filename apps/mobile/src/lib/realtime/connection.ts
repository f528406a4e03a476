import type { RealtimeEvent } from '@/api/generated'

const HEARTBEAT_INTERVAL_MS = 25_000
const RESPONSE_TIMEOUT_MS = 10_000
const MIN_RECONNECT_DELAY_MS = 500
const MAX_RECONNECT_DELAY_MS = 15_000

interface ConnectionOptions {
  openSocket: () => WebSocket
  onEvent: (event: RealtimeEvent) => void
  /** Events sent before this call were missed. */
  onOpen: () => void
  onClose: () => void
}

/** One WebSocket that detects a dead connection and reconnects with exponential backoff. */
export class RealtimeConnection {
  private socket?: WebSocket
  private failureCount = 0
  private heartbeatIntervalId?: ReturnType<typeof setInterval>
  private responseTimeoutId?: ReturnType<typeof setTimeout>
  private reconnectTimeoutId?: ReturnType<typeof setTimeout>

  constructor(private readonly options: ConnectionOptions) {}

  openConnection(): void {
    const socket = this.options.openSocket()
    this.socket = socket
    this.startResponseTimeout()
    socket.onopen = () => {
      this.sendHeartbeat()
      this.heartbeatIntervalId = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS)
      this.options.onOpen()
    }
    socket.onmessage = ({ data }) => {
      this.failureCount = 0
      clearTimeout(this.responseTimeoutId)
      this.options.onEvent(JSON.parse(data))
    }
    socket.onerror = socket.onclose = () => this.scheduleReconnect()
  }

  closeConnection(): void {
    clearInterval(this.heartbeatIntervalId)
    clearTimeout(this.responseTimeoutId)
    clearTimeout(this.reconnectTimeoutId)
    if (!this.socket) return
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null
    // Closing a socket during its handshake raises an error event, which is expected here.
    this.socket.onerror = () => undefined
    this.socket.close()
    this.socket = undefined
  }

  private sendHeartbeat(): void {
    this.socket?.send(JSON.stringify({ type: 'heartbeat' }))
    this.startResponseTimeout()
  }

  private startResponseTimeout(): void {
    clearTimeout(this.responseTimeoutId)
    this.responseTimeoutId = setTimeout(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS)
  }

  private scheduleReconnect(): void {
    this.closeConnection()
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    )
    // Jitter spreads the reconnections of many phones after a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2)
    this.failureCount += 1
    this.reconnectTimeoutId = setTimeout(() => this.openConnection(), delayMs)
    this.options.onClose()
  }
}
