import { createIdleSocket } from '@/testing/test-services'

import { RealtimeConnection } from './connection'

function createOpenConnection() {
  jest.useFakeTimers()
  const socket = createIdleSocket()
  const openSocket = jest.fn(createIdleSocket).mockReturnValueOnce(socket)
  const connection = new RealtimeConnection({
    openSocket,
    onEvent: jest.fn(),
    onOpen: jest.fn(),
    onClose: jest.fn(),
  })
  connection.openConnection()
  socket.onopen?.({} as Event)
  return { connection, openSocket }
}

it('reconnects when a heartbeat gets no response', () => {
  const { openSocket } = createOpenConnection()

  jest.advanceTimersByTime(11_000)

  expect(openSocket).toHaveBeenCalledTimes(2)
})

it('does not reconnect after it is closed', () => {
  const { connection, openSocket } = createOpenConnection()

  connection.closeConnection()
  jest.advanceTimersByTime(120_000)

  expect(openSocket).toHaveBeenCalledTimes(1)
})
