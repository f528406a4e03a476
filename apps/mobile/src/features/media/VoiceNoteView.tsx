import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { formatMinutesAndSeconds } from '@/lib/format/durations'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { MEDIA_CONTENT_WIDTH } from './media-layout'

const BUTTON_DIAMETER = 36

interface VoiceNoteViewProps {
  durationSeconds: number
  positionSeconds?: number
  isPlaying?: boolean
  isLoading?: boolean
  onToggle: () => void
  onSeek?: (seconds: number) => void
}

export function VoiceNoteView({
  durationSeconds,
  positionSeconds = 0,
  isPlaying = false,
  isLoading = false,
  onToggle,
  onSeek,
}: VoiceNoteViewProps) {
  const { colors } = useTheme()
  const { fill, textColor, secondaryColor } = useBubbleAppearance()
  const [trackWidth, setTrackWidth] = useState(0)
  const playedWidth = trackWidth * Math.min(positionSeconds / durationSeconds, 1)
  const foreground = { backgroundColor: colors[textColor] }
  const seekGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onSeek?.((event.x / trackWidth) * durationSeconds))

  return (
    <View style={styles.voiceNote}>
      <Touchable
        aria-label={isPlaying ? 'Pause voice message' : 'Play voice message'}
        onPress={() => onToggle()}
        style={styles.button}
      >
        <View style={[styles.circle, foreground]}>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors[fill]} />
          ) : (
            <Icon icon={isPlaying ? Pause : Play} size={16} color={fill} />
          )}
        </View>
      </Touchable>
      <GestureDetector gesture={seekGesture}>
        <View
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.seekArea}
        >
          <View style={[styles.bar, styles.track, foreground]} />
          <View style={[styles.bar, foreground, { width: playedWidth }]} />
        </View>
      </GestureDetector>
      <Text variant="caption" color={secondaryColor} isNumeric>
        {formatMinutesAndSeconds(positionSeconds || durationSeconds)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  voiceNote: { minWidth: MEDIA_CONTENT_WIDTH, flexDirection: 'row', alignItems: 'center' },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  circle: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    borderRadius: BUTTON_DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  seekArea: {
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: spacing.sm,
  },
  bar: { position: 'absolute', height: 4, borderRadius: 2 },
  track: { width: '100%', opacity: 0.24 },
})
