import { StyleSheet, View } from 'react-native'

import type { MessageType } from '@/api/generated'
import { MessageText } from '@/features/messages/MessageText'

import { hasThumbnail, MEDIA_CONTENT_WIDTH } from './media-layout'

export function MediaCaption({ type, text }: { type: MessageType; text: string }) {
  if (text === '') return null
  return (
    <View style={hasThumbnail(type) && styles.belowThumbnail}>
      <MessageText text={text} />
    </View>
  )
}

const styles = StyleSheet.create({
  belowThumbnail: { maxWidth: MEDIA_CONTENT_WIDTH },
})
