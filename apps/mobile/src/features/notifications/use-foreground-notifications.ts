import { usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useRef } from 'react'

import { useIsForeground } from '@/lib/connectivity'
import { useRealtimeEvents } from '@/lib/realtime/events'
import type { NotificationData } from '@/lib/services/notification-service'
import { useServices } from '@/lib/services/services-context'

import { useNotificationPermission } from './permission'

const CONVERSATION_PATH_PATTERN = /^\/conversations\/([^/]+)$/

/**
 * An open app gets each notification as a socket event and, with a gateway, as a push too. The
 * first to arrive is shown, unless its chat is on screen.
 */
export function useForegroundNotifications(): void {
  const { notifications } = useServices()
  const isGranted = useNotificationPermission() === 'granted'
  const isForeground = useIsForeground()
  const visibleConversationId = CONVERSATION_PATH_PATTERN.exec(usePathname())?.[1]
  const handledIds = useRef(new Set<string>())

  const shouldDisplay = useEffectEvent(({ notification_id, conversation_id }: NotificationData) => {
    if (!notification_id || handledIds.current.has(notification_id)) return false
    handledIds.current.add(notification_id)
    return !conversation_id || conversation_id !== visibleConversationId
  })

  useEffect(() => notifications.setDisplayFilter((data) => shouldDisplay(data)), [notifications])

  useRealtimeEvents((event) => {
    if (event.type === 'notification' && isGranted && !handledIds.current.has(event.id)) {
      void notifications.showNotification(event)
    }
  })

  useEffect(() => {
    if (isForeground && visibleConversationId) {
      void notifications.dismissNotification(visibleConversationId)
    }
  }, [notifications, isForeground, visibleConversationId])
}
