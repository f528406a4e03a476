import { StyleSheet } from 'react-native'

import { FormScreen } from '@/components/common/FormScreen'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl'
import { TextField } from '@/components/ui/TextField'

import type { AnswerErrors, AnswerValues } from './answer-values'
import { ExistingAnswerPicker } from './ExistingAnswerPicker'

const SOURCE_SEGMENTS: Segment<AnswerValues['answerSource']>[] = [
  { value: 'new', label: 'New answer' },
  { value: 'existing', label: 'Existing answer' },
]
const DEFAULT_HINT = 'Any customer who asks this will get this answer.'
const AGENT_REPLY_HINT =
  'Your team sent this reply. Remove names and private details before saving.'

interface AddAnswerViewProps {
  values: AnswerValues
  errors: AnswerErrors | null
  hasAgentReply: boolean
  hasChanges: boolean
  isSubmitting: boolean
  isComplete: boolean
  error?: string
  onChange: (changes: Partial<AnswerValues>) => void
  onSubmit: () => void
  onDismiss: () => void
}

export function AddAnswerView({
  values,
  errors,
  hasAgentReply,
  onChange,
  onDismiss,
  ...formProps
}: AddAnswerViewProps) {
  return (
    <FormScreen title="Add answer" canSubmit {...formProps}>
      <TextField
        label="Question"
        value={values.question}
        error={errors?.question}
        multiline
        onChangeText={(question) => onChange({ question })}
        style={styles.question}
      />
      <SegmentedControl
        label="Answer to use"
        segments={SOURCE_SEGMENTS}
        value={values.answerSource}
        onChange={(answerSource) => onChange({ answerSource })}
      />
      {values.answerSource === 'new' ? (
        <TextField
          label="Answer"
          value={values.newAnswer}
          error={errors?.answer}
          hint={hasAgentReply ? AGENT_REPLY_HINT : DEFAULT_HINT}
          multiline
          onChangeText={(newAnswer) => onChange({ newAnswer })}
          style={styles.answer}
        />
      ) : (
        <>
          <ErrorText message={errors?.answer} />
          <ExistingAnswerPicker
            selectedAnswer={values.existingAnswer}
            onSelect={(existingAnswer) => onChange({ existingAnswer })}
          />
        </>
      )}
      <Button label="Dismiss question" variant="plain" onPress={onDismiss} />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  question: { minHeight: 68 },
  answer: { minHeight: 150 },
})
