import type { MediaResponse } from '@/api/generated'

export function buildMedia(overrides: Partial<MediaResponse> = {}): MediaResponse {
  return {
    id: 'media-1',
    state: 'ready',
    mime: 'image/jpeg',
    size_bytes: 86_000,
    file_name: 'photo.jpg',
    width: 1280,
    height: 960,
    duration_s: null,
    ...overrides,
  }
}
