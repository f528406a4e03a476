import { useEffect } from 'react'

import { useInboxCounts } from '@/features/inbox/use-inbox-counts'
import { useIsForeground } from '@/lib/connectivity'
import { openConversation } from '@/lib/navigation'
import type { NotificationData } from '@/lib/services/notification-service'
import { useServices } from '@/lib/services/services-context'

import { useForegroundNotifications } from './use-foreground-notifications'
import { usePushRegistration } from './use-push-registration'

function openNotification({ conversation_id }: NotificationData): void {
  if (conversation_id) openConversation(conversation_id)
}

export function NotificationEffects() {
  const { notifications } = useServices()
  const isForeground = useIsForeground()
  const unreadCount = useInboxCounts()?.unread_conversation_count

  usePushRegistration()
  useForegroundNotifications()
  useEffect(() => notifications.observeTaps(openNotification), [notifications])
  useEffect(() => {
    // A push can set the badge in the background, so it is set again on each return.
    if (isForeground && unreadCount !== undefined) void notifications.setBadgeCount(unreadCount)
  }, [notifications, isForeground, unreadCount])
  return null
}
