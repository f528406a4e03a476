import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import type { AllowedOriginResponse } from '@/api/generated'
import { removeAllowedOriginMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'

import { formatOrigin } from './origins'
import { cacheWebChannel } from './web-channel-cache'

interface RemoveOriginSheetProps {
  allowedOrigin: AllowedOriginResponse
  isLast: boolean
  onClose: () => void
}

export function RemoveOriginSheet({ allowedOrigin, isLast, onClose }: RemoveOriginSheetProps) {
  const mutation = useMutation({
    ...removeAllowedOriginMutation(),
    onSuccess: (channel) => {
      cacheWebChannel(channel)
      onClose()
    },
  })

  return (
    <ConfirmSheet
      isOpen
      title={`Remove ${formatOrigin(allowedOrigin.origin)}?`}
      message={
        isLast
          ? 'This is your last allowed website. Without it, the chat works on any website.'
          : 'The chat will stop working on this website.'
      }
      confirmLabel="Remove website"
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate({ path: { origin_id: allowedOrigin.id } })}
      onClose={onClose}
    />
  )
}
