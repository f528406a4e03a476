import { useMutation } from '@tanstack/react-query'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { ActivityIndicator } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import type { MediaResponse, MessageType } from '@/api/generated'
import { retryMediaCopyMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast-store'
import { Touchable } from '@/components/ui/Touchable'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { MESSAGE_TYPE_LABELS } from '@/features/messages/message-type-labels'
import { useTheme } from '@/theme/theme-context'

import { FileTile } from './FileTile'
import { hasThumbnail } from './media-layout'
import { ThumbnailFrame } from './ThumbnailFrame'

function getMediaTitle(type: MessageType, media: MediaResponse): string {
  const label = type === 'document' ? undefined : MESSAGE_TYPE_LABELS[type]
  return label ?? media.file_name
}

interface UnavailableMediaProps {
  type: MessageType
  media: MediaResponse
}

/** Media that the server is still copying from WhatsApp. */
export function PendingMedia({ type, media }: UnavailableMediaProps) {
  const { colors } = useTheme()
  const { textColor } = useBubbleAppearance()
  const title = getMediaTitle(type, media)
  if (!hasThumbnail(type)) return <FileTile title={title} subtitle="Loading…" isLoading />
  return (
    <ThumbnailFrame dimensions={media}>
      <ActivityIndicator aria-hidden color={colors[textColor]} />
      <Text variant="caption" color={textColor}>
        Loading {title.toLowerCase()}…
      </Text>
    </ThumbnailFrame>
  )
}

export function FailedMedia({ type, media }: UnavailableMediaProps) {
  const retry = useMutation({
    ...retryMediaCopyMutation(),
    onError: (error) => showToast(getErrorMessage(error)),
  })
  return (
    <Touchable
      disabled={retry.isPending}
      onPress={() => retry.mutate({ path: { media_id: media.id } })}
    >
      <FileTile
        icon={RotateCw}
        title={getMediaTitle(type, media)}
        subtitle="Could not be fetched. Tap to try again."
        isLoading={retry.isPending}
      />
    </Touchable>
  )
}
