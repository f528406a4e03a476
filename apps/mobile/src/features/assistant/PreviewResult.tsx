import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

interface PreviewResultProps {
  question: string
  /** Null for a handoff, and undefined without a response. */
  reply: string | null | undefined
  isLoading: boolean
  error: string | null
}

export function PreviewResult({ question, reply, isLoading, error }: PreviewResultProps) {
  const { colors, getTint } = useTheme()
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={[styles.bubble, styles.question, { backgroundColor: colors.surfaceFill }]}>
        <Text>{question}</Text>
      </View>
      {isLoading && (
        <Skeleton>
          <SkeletonBlock width="60%" height={38} borderRadius={radius.group} alignSelf="flex-end" />
        </Skeleton>
      )}
      {reply && (
        <View style={[styles.bubble, styles.reply, { backgroundColor: getTint('assistant') }]}>
          <Text>{reply}</Text>
        </View>
      )}
      {reply === null && (
        <Text variant="label" weight="regular" color="textSecondary" isCentered>
          The assistant would pass this chat to your team.
        </Text>
      )}
      <ErrorText message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.group,
  },
  question: { alignSelf: 'flex-start', borderBottomLeftRadius: radius.tag },
  reply: { alignSelf: 'flex-end', borderBottomRightRadius: radius.tag },
})
