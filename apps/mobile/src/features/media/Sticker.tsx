import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import StickerIcon from 'lucide-react-native/icons/sticker'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { Icon } from '@/components/ui/Icon'
import { Touchable } from '@/components/ui/Touchable'

import { FileTile } from './FileTile'
import { useOriginalSource } from './media-sources'

/** Loads the original, which is at most 500 KB, because a thumbnail has no animation. */
export function Sticker({ mediaId }: { mediaId: string }) {
  const source = useOriginalSource(mediaId)
  const isMotionReduced = useReducedMotion()
  const [hasFailed, setHasFailed] = useState(false)
  const [isLoaded, setIsLoaded] = useState(false)

  if (hasFailed) {
    return (
      <Touchable onPress={() => setHasFailed(false)}>
        <FileTile icon={ImageOff} title="Sticker" subtitle="Not loaded. Tap to try again." />
      </Touchable>
    )
  }
  return (
    <View style={styles.sticker}>
      {!isLoaded && <Icon icon={StickerIcon} size={32} color="textDisabled" />}
      <Image
        accessible
        accessibilityLabel="Sticker"
        source={source}
        contentFit="contain"
        autoplay={!isMotionReduced}
        onError={() => setHasFailed(true)}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  sticker: { width: 120, height: 120, alignItems: 'center', justifyContent: 'center' },
})
