import type { HeartbeatCommand, HeartbeatEvent, VisitorConversationState } from '../api/generated'

const HEARTBEAT_INTERVAL_MS = 20_000
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 15_000
const HEARTBEAT_COMMAND: HeartbeatCommand = { type: 'heartbeat' }

interface ConnectionOptions {
  openSocket: () => WebSocket
  onOpen: () => void
  /** Also called after each failed attempt. */
  onClose: () => void
  onStateChange: () => void
  onHeartbeat: () => void
}

/** Keeps one socket open until the returned function is called. */
export function maintainConnection(options: ConnectionOptions): () => void {
  let socket: WebSocket
  let timeoutId: ReturnType<typeof setTimeout>
  let failureCount = 0

  function scheduleAction(action: () => void, delayMs: number): void {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(action, delayMs)
  }

  function connectSocket(): void {
    socket = options.openSocket()
    scheduleAction(handleFailure, HEARTBEAT_INTERVAL_MS)
    socket.onclose = handleFailure
    socket.onopen = () => {
      failureCount = 0
      scheduleAction(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
      options.onOpen()
    }
    socket.onmessage = (event) => {
      scheduleAction(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
      const frame: HeartbeatEvent | VisitorConversationState = JSON.parse(event.data)
      if ('type' in frame) options.onHeartbeat()
      else options.onStateChange()
    }
  }

  function sendHeartbeat(): void {
    socket.send(JSON.stringify(HEARTBEAT_COMMAND))
    scheduleAction(handleFailure, HEARTBEAT_INTERVAL_MS)
  }

  function closeSocket(): void {
    clearTimeout(timeoutId)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  function handleFailure(): void {
    closeSocket()
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS)
    failureCount += 1
    // Jitter spreads the reconnections that follow a server restart.
    scheduleAction(connectSocket, delayMs * (0.5 + Math.random() / 2))
    options.onClose()
  }

  connectSocket()
  return closeSocket
}
