import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { Touchable } from '@/components/ui/Touchable'

import { FileTile } from './FileTile'
import { useOriginalSource } from './media-sources'

/** Loads the original, which is at most 500 KB, because a thumbnail has no animation. */
export function Sticker({ mediaId }: { mediaId: string }) {
  const source = useOriginalSource(mediaId)
  const isMotionReduced = useReducedMotion()
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return (
      <Touchable onPress={() => setHasFailed(false)}>
        <FileTile icon={ImageOff} title="Sticker" subtitle="Not loaded. Tap to try again." />
      </Touchable>
    )
  }
  return (
    <Image
      accessible
      accessibilityLabel="Sticker"
      source={source}
      contentFit="contain"
      autoplay={!isMotionReduced}
      onError={() => setHasFailed(true)}
      style={styles.sticker}
    />
  )
}

const styles = StyleSheet.create({
  sticker: { width: 120, height: 120 },
})
