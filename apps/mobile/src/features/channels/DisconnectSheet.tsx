import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import { disconnectWhatsappMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'

import { cacheWhatsAppChannel } from './channel-cache'

export function DisconnectSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const disconnectMutation = useMutation({
    ...disconnectWhatsappMutation(),
    onSuccess: (channel) => {
      cacheWhatsAppChannel(channel)
      onClose()
    },
  })
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Disconnect WhatsApp?"
      message="Your team can’t reply on WhatsApp, and messages that customers send while it’s disconnected never reach Baton. Existing chats stay."
      confirmLabel="Disconnect WhatsApp"
      isDestructive
      isLoading={disconnectMutation.isPending}
      error={disconnectMutation.error && getErrorMessage(disconnectMutation.error)}
      onConfirm={() => disconnectMutation.mutate({})}
      onClose={onClose}
    />
  )
}
