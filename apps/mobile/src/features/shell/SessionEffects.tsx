import { useEffect } from 'react'

import { useSuggestionSync } from '@/features/composer/use-suggestion-sync'
import { useInboxRefresh } from '@/features/inbox/use-inbox-refresh'
import { usePendingReadMarks } from '@/features/messages/read-mark-queue'
import { startSendQueue } from '@/features/send-queue/send-queue-processor'
import { startQueryPersistence } from '@/lib/query/persistence'
import { useRealtimeEvents } from '@/lib/realtime/events'
import { useRealtimeConnection } from '@/lib/realtime/use-realtime-connection'
import { useServices } from '@/lib/services/services-context'

import { applyRealtimeEvent } from './apply-realtime-event'

/** The background work that runs while a member is signed in, on every screen. */
export function SessionEffects({ token }: { token: string }) {
  const services = useServices()
  useRealtimeConnection(token)
  useRealtimeEvents(applyRealtimeEvent)
  useInboxRefresh()
  useSuggestionSync()
  usePendingReadMarks()
  useEffect(() => startQueryPersistence(), [])
  useEffect(() => startSendQueue(services), [services])
  return null
}
