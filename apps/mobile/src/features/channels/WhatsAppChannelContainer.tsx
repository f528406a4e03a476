import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'

import {
  checkWhatsappConnectionMutation,
  getWhatsappChannelOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { ListGroup } from '@/components/ui/ListGroup'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { showToast } from '@/components/ui/toast-store'
import { copyText } from '@/lib/clipboard'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { cacheWhatsAppChannel } from './channel-cache'
import { CHANNEL_FAILURE_TEXTS } from './channel-failures'
import { describeVerificationError } from './connection-errors'
import { DisconnectSheet } from './DisconnectSheet'
import { WhatsAppChannelView } from './WhatsAppChannelView'

export function WhatsAppChannelContainer() {
  const channelQuery = useQuery(getWhatsappChannelOptions())
  const [isDisconnectOpen, setIsDisconnectOpen] = useState(false)
  const checkMutation = useMutation({
    ...checkWhatsappConnectionMutation(),
    onSuccess: (channel) => {
      cacheWhatsAppChannel(channel)
      const failure = channel.connection?.failure
      showToast(failure ? CHANNEL_FAILURE_TEXTS[failure].problem : 'WhatsApp is connected')
    },
    onError: (error) => showToast(describeVerificationError(error)),
  })
  useRealtimeEvents((event) => {
    if (event.type === 'workspace.updated') void channelQuery.refetch()
  })

  if (!channelQuery.data) {
    return (
      <ListGroup title="WhatsApp">
        <QueryFallback
          query={channelQuery}
          skeleton={<SkeletonRows rowCount={4} hasAvatar={false} />}
        />
      </ListGroup>
    )
  }
  return (
    <>
      <WhatsAppChannelView
        channel={channelQuery.data}
        isChecking={checkMutation.isPending}
        onCheck={() => checkMutation.mutate({})}
        onEdit={() => router.navigate('/settings/whatsapp')}
        onCopyWebhookUrl={(url) => copyText(url, 'Webhook address copied')}
        onDisconnect={() => setIsDisconnectOpen(true)}
      />
      <DisconnectSheet isOpen={isDisconnectOpen} onClose={() => setIsDisconnectOpen(false)} />
    </>
  )
}
