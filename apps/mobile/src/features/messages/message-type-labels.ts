import type { MessageType } from '@/api/generated'

export const MESSAGE_TYPE_LABELS: Partial<Record<MessageType, string>> = {
  image: 'Photo',
  video: 'Video',
  document: 'Document',
  audio: 'Voice message',
  sticker: 'Sticker',
  location: 'Location',
  contacts: 'Contact',
  order: 'Order',
}
