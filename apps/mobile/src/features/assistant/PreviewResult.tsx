import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { Bubble } from '@/features/messages/Bubble'
import { useAnnouncement } from '@/lib/use-announcement'
import { radius, spacing } from '@/theme/tokens'

const HANDOFF_TEXT = 'The assistant would pass this chat to your team.'

interface PreviewResultProps {
  question: string
  /** Null for a handoff, and undefined without a response. */
  reply: string | null | undefined
  isLoading: boolean
  error: string | null
}

export function PreviewResult({ question, reply, isLoading, error }: PreviewResultProps) {
  useAnnouncement(reply === null ? HANDOFF_TEXT : reply)
  return (
    <View style={styles.container}>
      <Bubble variant="customer">
        <Text>{question}</Text>
      </Bubble>
      {isLoading && (
        <Skeleton>
          <SkeletonBlock width="60%" height={38} borderRadius={radius.group} alignSelf="flex-end" />
        </Skeleton>
      )}
      {reply && (
        <Bubble variant="bot">
          <Text>{reply}</Text>
        </Bubble>
      )}
      {reply === null && (
        <Text variant="label" weight="regular" color="textSecondary" isCentered>
          {HANDOFF_TEXT}
        </Text>
      )}
      <ErrorText message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
})
