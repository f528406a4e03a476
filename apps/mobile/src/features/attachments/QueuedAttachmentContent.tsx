import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import Video from 'lucide-react-native/icons/video'
import { StyleSheet } from 'react-native'

import { describeFile, FileTile } from '@/features/media/FileTile'
import { MediaCaption } from '@/features/media/MediaCaption'
import { ThumbnailBadge } from '@/features/media/ThumbnailBadge'
import { ThumbnailFrame } from '@/features/media/ThumbnailFrame'
import { type QueuedMessage, removeQueuedMessage } from '@/features/send-queue/send-queue-store'
import { useServices } from '@/lib/services/services-context'

import type { QueuedAttachment } from './queued-attachment'
import { UploadControl } from './UploadControl'

function StoredPhoto({ storageKey }: { storageKey: string }) {
  const { files } = useServices()
  const { data: uri } = useQuery({
    queryKey: ['attachment-uri', storageKey],
    queryFn: () => files.getAttachmentUri(storageKey),
    networkMode: 'always',
    staleTime: 'static',
  })
  return (
    <Image
      accessible
      accessibilityLabel="Photo"
      source={uri}
      recyclingKey={storageKey}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  )
}

interface QueuedAttachmentContentProps {
  entry: QueuedMessage
  attachment: QueuedAttachment
}

export function QueuedAttachmentContent({ entry, attachment }: QueuedAttachmentContentProps) {
  const { id, type, body, media_id } = entry.request
  const { storageKey, name, sizeBytes } = attachment
  // After the upload, the server may already have accepted the message.
  const isCancellable = entry.failureCode === null && !media_id
  const controlProps = { storageKey, onCancel: () => removeQueuedMessage(id) }

  return (
    <>
      {type === 'image' ? (
        <ThumbnailFrame dimensions={attachment}>
          <StoredPhoto storageKey={storageKey} />
          {isCancellable && (
            <ThumbnailBadge>
              <UploadControl color="text" {...controlProps} />
            </ThumbnailBadge>
          )}
        </ThumbnailFrame>
      ) : (
        <FileTile
          title={name}
          subtitle={describeFile(name, sizeBytes)}
          icon={type === 'video' ? Video : undefined}
          control={isCancellable ? <UploadControl color="textInverse" {...controlProps} /> : null}
        />
      )}
      <MediaCaption type={type} text={body ?? ''} />
    </>
  )
}
