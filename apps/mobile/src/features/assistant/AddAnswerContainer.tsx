import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import type { UnansweredQuestionDetail } from '@/api/generated'
import { getUnansweredQuestionOptions } from '@/api/generated/@tanstack/react-query.gen'
import { FormFallback } from '@/components/common/FormFallback'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'

import { AddAnswerView } from './AddAnswerView'
import { type AnswerValues, getAnswerErrors, getSelectedAnswer } from './answer-values'
import { getAssistantErrorMessage } from './assistant-errors'
import { useQuestionMutations } from './use-question-mutations'

export function AddAnswerContainer({ questionId }: { questionId: string }) {
  const query = useQuery({
    ...getUnansweredQuestionOptions({ path: { question_id: questionId } }),
    // The form starts from this data, so a cached copy would miss a newer agent reply.
    gcTime: 0,
  })
  if (!query.data) return <FormFallback title="Add answer" query={query} groupHeights={[70, 152]} />
  return <AddAnswerForm question={query.data} />
}

function AddAnswerForm({ question }: { question: UnansweredQuestionDetail }) {
  const [initialValues] = useState<AnswerValues>({
    question: question.text,
    answerSource: 'new',
    newAnswer: question.agent_reply ?? '',
    existingAnswer: '',
  })
  const [values, setValues] = useState(initialValues)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const [isDismissOpen, setIsDismissOpen] = useState(false)
  const { answerMutation, dismissMutation } = useQuestionMutations()
  const path = { question_id: question.id }
  const errors = getAnswerErrors(values)
  const isEdited =
    values.question !== initialValues.question || values.newAnswer !== initialValues.newAnswer
  const isComplete = answerMutation.isSuccess || dismissMutation.isSuccess

  function saveAnswer(): void {
    setIsSubmitted(true)
    if (errors.question || errors.answer) return
    const body = { question: values.question, answer: getSelectedAnswer(values) }
    answerMutation.mutate({ path, body })
  }

  return (
    <>
      <AddAnswerView
        values={values}
        errors={isSubmitted ? errors : null}
        hasAgentReply={initialValues.newAnswer !== ''}
        hasChanges={isEdited}
        isComplete={isComplete}
        isSubmitting={answerMutation.isPending}
        error={answerMutation.error ? getAssistantErrorMessage(answerMutation.error) : undefined}
        onChange={(changes) => setValues({ ...values, ...changes })}
        onSubmit={saveAnswer}
        onDismiss={() => setIsDismissOpen(true)}
      />
      <ConfirmSheet
        isOpen={isDismissOpen && !isComplete}
        title="Dismiss this question?"
        message="It leaves the list without an answer, and returns if a customer asks it again."
        confirmLabel="Dismiss it"
        isDestructive
        isLoading={dismissMutation.isPending}
        error={dismissMutation.error && getAssistantErrorMessage(dismissMutation.error)}
        onConfirm={() => dismissMutation.mutate({ path })}
        onClose={() => setIsDismissOpen(false)}
      />
    </>
  )
}
