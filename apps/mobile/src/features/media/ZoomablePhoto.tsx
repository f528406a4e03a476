import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import type { MediaResponse } from '@/api/generated'
import { navigateBack } from '@/lib/navigation'

import { useOriginalSource, useThumbnailSource } from './media-sources'
import { useZoom } from './use-zoom'

interface ZoomablePhotoProps {
  media: MediaResponse
  onError: () => void
}

export function ZoomablePhoto({ media, onError }: ZoomablePhotoProps) {
  const originalSource = useOriginalSource(media.id)
  const thumbnailSource = useThumbnailSource(media.id)
  const [isLoaded, setIsLoaded] = useState(false)
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const aspectRatio = (media.width ?? 1) / (media.height ?? 1)
  const { gesture, zoomStyle } = useZoom({ viewport, aspectRatio }, navigateBack)

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          {!isLoaded && (
            <Image source={thumbnailSource} contentFit="contain" style={StyleSheet.absoluteFill} />
          )}
          <Image
            accessible
            accessibilityLabel="Full-size photo"
            source={originalSource}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setIsLoaded(true)}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
