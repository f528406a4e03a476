import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

import type { RealtimeEvent } from '@/api/generated'
import { createDeviceServices } from '@/lib/services/device-services'

import { forwardRequest } from './stub-api'

export type ReplayServer = Awaited<ReturnType<typeof startReplayServer>>

export async function startReplayServer() {
  const serverProcess = spawn('apps/server/.venv/bin/python', ['-m', 'dev.replay_server'], {
    cwd: path.resolve('../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const { httpUrl, socketUrl } = JSON.parse(String(await once(serverProcess.stdout, 'data')))
  const handleRequest = forwardRequest(httpUrl)

  return {
    handleRequest,
    openSocket: (_url: string, token: string) =>
      createDeviceServices(httpUrl).openSocket(socketUrl, token),
    replayEvents: (events: RealtimeEvent[]) =>
      handleRequest({ route: 'POST /events', query: {}, body: { events } }),
    closeSockets: () => handleRequest({ route: 'POST /disconnect', query: {}, body: {} }),
    async stopServer() {
      serverProcess.stdin.end()
      await once(serverProcess, 'exit')
    },
  }
}
