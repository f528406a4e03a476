import { useEvent } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import type { MediaResponse } from '@/api/generated'
import { useTheme } from '@/theme/theme-context'

import { usePlayableSourceQuery } from './media-sources'

interface VideoPlayerProps {
  media: MediaResponse
  onError: () => void
}

export function VideoPlayer({ media, onError }: VideoPlayerProps) {
  const { colors } = useTheme()
  const { data: source, isError } = usePlayableSourceQuery(media.id)
  const player = useVideoPlayer(source ?? null)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const hasFailed = isError || status === 'error'

  useEffect(() => {
    if (source) player.play()
  }, [player, source])

  useEffect(() => {
    if (hasFailed) onError()
  }, [hasFailed, onError])

  if (!source)
    return <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.text} />
  return <VideoView player={player} contentFit="contain" style={styles.video} />
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
})
