import { useMutation } from '@tanstack/react-query'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { previewReplyMutation } from '@/api/generated/@tanstack/react-query.gen'
import { IconButton } from '@/components/ui/IconButton'
import { ListGroup } from '@/components/ui/ListGroup'
import { TextInput } from '@/components/ui/TextInput'
import { useIsLargeText } from '@/theme/font-scale'
import { spacing } from '@/theme/tokens'

import { getAssistantErrorMessage } from './assistant-errors'
import { PreviewResult } from './PreviewResult'
import { MAX_QUESTION_LENGTH } from './text-limits'

interface QuestionPreviewProps {
  knowledge: string
  isDisabled: boolean
}

export function QuestionPreview({ knowledge, isDisabled }: QuestionPreviewProps) {
  // The question stays in the input, so that it can be asked again after an edit.
  const isLargeText = useIsLargeText()
  const [question, setQuestion] = useState('')
  const mutation = useMutation(previewReplyMutation())
  const canAsk = !isDisabled && question.trim() !== ''

  function askQuestion(): void {
    if (canAsk) mutation.mutate({ body: { question: question.trim(), knowledge } })
  }

  return (
    <ListGroup
      title="Try a question"
      footer={isDisabled ? 'Shorten the knowledge to try a question.' : undefined}
    >
      {mutation.variables && (
        <PreviewResult
          question={mutation.variables.body.question}
          reply={mutation.data?.reply}
          isLoading={mutation.isPending}
          error={mutation.error && getAssistantErrorMessage(mutation.error)}
        />
      )}
      <View style={styles.inputRow}>
        <TextInput
          aria-label="Question to try"
          value={question}
          placeholder={isLargeText ? 'Question' : 'Ask as a customer would'}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onChangeText={setQuestion}
          onSubmitEditing={askQuestion}
        />
        <IconButton
          icon={ArrowUp}
          label="Ask"
          color="textInverse"
          fill="text"
          isDisabled={!canAsk}
          onPress={askQuestion}
        />
      </View>
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
})
