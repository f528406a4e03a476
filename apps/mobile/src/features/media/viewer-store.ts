import { router } from 'expo-router'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

import type { MediaResponse } from '@/api/generated'

/** Not a route parameter: a deep link must not choose the name under which a file is saved. */
export const useViewerStore = create<{ media: MediaResponse | null }>(() => ({ media: null }))

export function openMediaViewer(media: MediaResponse): void {
  Keyboard.dismiss()
  useViewerStore.setState({ media })
  router.navigate('/media-viewer')
}
