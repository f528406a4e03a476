import type { MediaResponse, MessageResponse, MessageType } from '@/api/generated'

import { DocumentContent } from './DocumentContent'
import { MediaCaption } from './MediaCaption'
import { MediaThumbnail } from './MediaThumbnail'
import { Sticker } from './Sticker'
import { FailedMedia, PendingMedia } from './UnavailableMedia'
import { VoiceNote } from './VoiceNote'

function MediaBody({ type, media }: { type: MessageType; media: MediaResponse }) {
  if (media.state === 'pending') return <PendingMedia type={type} media={media} />
  if (media.state === 'failed') return <FailedMedia type={type} media={media} />
  if (type === 'audio' && media.duration_s !== null) {
    return <VoiceNote mediaId={media.id} durationSeconds={media.duration_s} />
  }
  // A file that the server could not decode has no dimensions, but another app may open it.
  if (type === 'document' || media.width === null) return <DocumentContent media={media} />
  if (type === 'sticker') return <Sticker mediaId={media.id} />
  return <MediaThumbnail media={media} />
}

export function MediaContent({ message: { type, media, body } }: { message: MessageResponse }) {
  return (
    <>
      {/* The list recycles bubbles, and loading or playback state must not carry over. */}
      {media && <MediaBody key={media.id} type={type} media={media} />}
      <MediaCaption type={type} text={body} />
    </>
  )
}
