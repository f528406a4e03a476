import type { MessageResponse } from '@/api/generated'
import { MediaContent } from '@/features/media/MediaContent'
import { NoteText } from '@/features/notes/NoteText'
import { DeletedContent } from '@/features/rich-content/DeletedContent'
import { RichContent } from '@/features/rich-content/RichContent'

import { MessageText } from './MessageText'

/** The part of a bubble that depends on the message's type. */
export function MessageContent({ message }: { message: MessageResponse }) {
  if (message.deleted_at) return <DeletedContent />
  switch (message.type) {
    case 'image':
    case 'video':
    case 'document':
    case 'audio':
    case 'sticker':
      return <MediaContent message={message} />
    case 'location':
    case 'contacts':
    case 'order':
    case 'unsupported':
      return <RichContent message={message} />
    case 'note':
      return <NoteText text={message.body} />
    default:
      return <MessageText text={message.body} />
  }
}
