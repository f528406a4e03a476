import { Image } from 'expo-image'
import { useVideoPlayer, VideoView } from 'expo-video'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { describeFile, FileTile } from '@/features/media/FileTile'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import type { Attachment } from './attachment-rules'

const WINDOW_HEIGHT_FRACTION = 0.36
// Leaves room for the caption and the send button above the keyboard.
const WINDOW_HEIGHT_FRACTION_WITH_KEYBOARD = 0.14

function VideoPreview({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri)
  return <VideoView player={player} contentFit="contain" style={styles.fill} />
}

export function AttachmentPreview({ attachment }: { attachment: Attachment }) {
  const { colors } = useTheme()
  const windowSize = useWindowDimensions()
  const heightFraction = useKeyboardState((keyboard) =>
    keyboard.isVisible ? WINDOW_HEIGHT_FRACTION_WITH_KEYBOARD : WINDOW_HEIGHT_FRACTION,
  )
  const { type, uri, name, sizeBytes, width, height } = attachment
  const aspectRatio = width && height ? width / height : 1
  const fullWidthHeight = (windowSize.width - 2 * spacing.lg) / aspectRatio
  const previewHeight = Math.min(fullWidthHeight, windowSize.height * heightFraction)
  const frameStyle = [styles.frame, { backgroundColor: colors.surfaceFill }]

  if (type === 'document') {
    return (
      <View style={[frameStyle, styles.document]}>
        <FileTile title={name} subtitle={describeFile(name, sizeBytes)} />
      </View>
    )
  }
  return (
    <View style={[frameStyle, { height: previewHeight }]}>
      {type === 'video' ? (
        <VideoPreview uri={uri} />
      ) : (
        <Image
          accessible
          accessibilityLabel="Photo to send"
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          style={styles.fill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.group, overflow: 'hidden' },
  document: { padding: spacing.md },
  fill: { width: '100%', height: '100%' },
})
