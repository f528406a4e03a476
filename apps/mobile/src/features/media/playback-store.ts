import { create } from 'zustand'

const usePlaybackStore = create<{ mediaId: string | null }>(() => ({ mediaId: null }))

export function useIsPlaybackActive(mediaId: string): boolean {
  return usePlaybackStore((state) => state.mediaId === mediaId)
}

export function startPlayback(mediaId: string): void {
  usePlaybackStore.setState({ mediaId })
}

export function stopPlayback(mediaId: string): void {
  if (usePlaybackStore.getState().mediaId === mediaId) usePlaybackStore.setState({ mediaId: null })
}
