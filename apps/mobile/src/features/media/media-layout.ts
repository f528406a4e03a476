import type { MessageType } from '@/api/generated'

/** Fits inside a bubble on a 320 pt screen. */
export const MEDIA_CONTENT_WIDTH = 208

export function hasThumbnail(type: MessageType): boolean {
  return type === 'image' || type === 'video'
}
