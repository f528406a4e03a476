import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import type { MediaResponse } from '@/api/generated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { formatMinutesAndSeconds } from '@/lib/format/durations'
import { spacing } from '@/theme/tokens'

import { useThumbnailSource } from './media-sources'
import { ThumbnailBadge } from './ThumbnailBadge'
import { ThumbnailFrame } from './ThumbnailFrame'
import { openMediaViewer } from './viewer-store'

function VideoBadges({ durationSeconds }: { durationSeconds: number | null }) {
  return (
    <>
      <ThumbnailBadge style={styles.playBadge}>
        <Icon icon={Play} size={22} />
      </ThumbnailBadge>
      {durationSeconds !== null && (
        <ThumbnailBadge style={styles.durationBadge}>
          <Text variant="caption" isNumeric>
            {formatMinutesAndSeconds(durationSeconds)}
          </Text>
        </ThumbnailBadge>
      )}
    </>
  )
}

export function MediaThumbnail({ media }: { media: MediaResponse }) {
  const { secondaryColor } = useBubbleAppearance()
  const source = useThumbnailSource(media.id)
  const [hasFailed, setHasFailed] = useState(false)
  const isVideo = media.mime.startsWith('video/')

  if (hasFailed) {
    return (
      <Touchable onPress={() => setHasFailed(false)}>
        <ThumbnailFrame dimensions={media}>
          <Icon icon={ImageOff} color={secondaryColor} />
          <Text variant="caption" color={secondaryColor} isCentered>
            Not loaded. Tap to try again.
          </Text>
        </ThumbnailFrame>
      </Touchable>
    )
  }
  return (
    <Touchable
      aria-label={isVideo ? 'Play video' : 'Open photo'}
      onPress={() => openMediaViewer(media)}
    >
      <ThumbnailFrame dimensions={media}>
        <Image
          source={source}
          accessibilityLabel={isVideo ? 'Video' : 'Photo'}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {isVideo && <VideoBadges durationSeconds={media.duration_s} />}
      </ThumbnailFrame>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  playBadge: { padding: spacing.md },
  durationBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
})
