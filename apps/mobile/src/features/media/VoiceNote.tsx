import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import { useEffect } from 'react'

import { showToast } from '@/components/ui/toast-store'

import { usePlayableSourceQuery } from './media-sources'
import { startPlayback, stopPlayback, useIsPlaybackActive } from './playback-store'
import { VoiceNoteView } from './VoiceNoteView'

const STATUS_INTERVAL_MS = 100

interface VoiceNoteProps {
  mediaId: string
  durationSeconds: number
}

function ActiveVoiceNote({ mediaId, durationSeconds }: VoiceNoteProps) {
  const { data: source, isError } = usePlayableSourceQuery(mediaId)
  const player = useAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS })
  const status = useAudioPlayerStatus(player)
  const hasFailed = isError || Boolean(status.error)

  useEffect(() => {
    // By default the iPhone's silent switch mutes playback.
    void setAudioModeAsync({ playsInSilentMode: true })
    if (source) player.play()
  }, [player, source])

  useEffect(() => {
    if (hasFailed) showToast('The voice message could not be played. Check your connection.')
    if (hasFailed || status.didJustFinish) stopPlayback(mediaId)
  }, [hasFailed, status.didJustFinish, mediaId])

  return (
    <VoiceNoteView
      durationSeconds={durationSeconds}
      positionSeconds={status.currentTime}
      isPlaying={status.playing}
      isLoading={!status.isLoaded}
      onToggle={() => (status.playing ? player.pause() : player.play())}
      onSeek={(seconds) => void player.seekTo(seconds)}
    />
  )
}

/** Only the active voice note has a native player, so starting one stops any other. */
export function VoiceNote({ mediaId, durationSeconds }: VoiceNoteProps) {
  const isActive = useIsPlaybackActive(mediaId)
  useEffect(() => () => stopPlayback(mediaId), [mediaId])

  if (isActive) return <ActiveVoiceNote mediaId={mediaId} durationSeconds={durationSeconds} />
  return <VoiceNoteView durationSeconds={durationSeconds} onToggle={() => startPlayback(mediaId)} />
}
