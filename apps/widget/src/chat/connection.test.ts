import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { maintainConnection } from './connection'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function openConnection() {
  const openSocket = vi.fn().mockImplementation(() => ({ send: vi.fn(), close: vi.fn() }))
  const disconnect = maintainConnection({
    openSocket,
    onOpen: vi.fn(),
    onClose: vi.fn(),
    onStateChange: vi.fn(),
    onHeartbeat: vi.fn(),
  })
  const socket = openSocket.mock.results[0]?.value
  socket.onopen()
  return { socket, openSocket, disconnect }
}

it('reconnects within a second of a close', () => {
  const { socket, openSocket } = openConnection()

  socket.onclose()
  vi.advanceTimersByTime(1000)

  expect(openSocket).toHaveBeenCalledTimes(2)
})

it('reconnects when a heartbeat gets no response', () => {
  const { openSocket } = openConnection()

  vi.advanceTimersByTime(41_000)

  expect(openSocket).toHaveBeenCalledTimes(2)
})

it('keeps a socket that responds to its heartbeat', () => {
  const { socket, openSocket } = openConnection()

  vi.advanceTimersByTime(20_000)
  socket.onmessage({ data: '{"type":"heartbeat"}' })
  vi.advanceTimersByTime(21_000)

  expect(openSocket).toHaveBeenCalledOnce()
})

it('stops reconnecting after a disconnect', () => {
  const { socket, openSocket, disconnect } = openConnection()
  socket.onclose()

  disconnect()
  vi.advanceTimersByTime(60_000)

  expect(openSocket).toHaveBeenCalledOnce()
})
