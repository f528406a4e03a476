import { StyleSheet, View } from 'react-native'

import type { UnansweredQuestionResponse } from '@/api/generated'
import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { formatCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

interface UnansweredQuestionRowProps {
  question: UnansweredQuestionResponse
  onAddAnswer: () => void
}

export function UnansweredQuestionRow({ question, onAddAnswer }: UnansweredQuestionRowProps) {
  const { colors } = useTheme()
  const frequency = question.ask_count === 1 ? 'once' : formatCount(question.ask_count, 'time')
  return (
    <ListRow
      title={question.text}
      subtitle={`Asked ${frequency}`}
      accessory={
        <Touchable
          aria-label={`Add answer: ${question.text}`}
          onPress={() => onAddAnswer()}
          style={styles.target}
        >
          <View style={[styles.button, { backgroundColor: colors.backgroundFill }]}>
            <Text variant="label" isCentered>
              Add answer
            </Text>
          </View>
        </Touchable>
      }
    />
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  button: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
})
