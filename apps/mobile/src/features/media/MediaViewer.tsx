import ImageOff from 'lucide-react-native/icons/image-off'
import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { MediaResponse } from '@/api/generated'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { navigateBack } from '@/lib/navigation'
import { spacing } from '@/theme/tokens'

import { useFileAction } from './use-file-action'
import { VideoPlayer } from './VideoPlayer'
import { ZoomablePhoto } from './ZoomablePhoto'

export function MediaViewer({ media }: { media: MediaResponse }) {
  const insets = useSafeAreaInsets()
  const shareAction = useFileAction(media, 'shareFile')
  const [hasFailed, setHasFailed] = useState(false)
  const isVideo = media.mime.startsWith('video/')
  const title = isVideo ? 'Video' : 'Photo'
  const Content = isVideo ? VideoPlayer : ZoomablePhoto

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={X} label="Close" onPress={navigateBack} />
        <Text role="heading" variant="rowTitle" weight="semibold">
          {title}
        </Text>
        <IconButton
          icon={Share}
          label="Share"
          isDisabled={shareAction.isPending}
          onPress={shareAction.mutate}
        />
      </View>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        {hasFailed ? (
          <EmptyState
            icon={ImageOff}
            message={`This ${title.toLowerCase()} could not be loaded. Check your connection.`}
            action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
          />
        ) : (
          <Content media={media} onError={() => setHasFailed(true)} />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
})
