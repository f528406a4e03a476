import { getLengthError, MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH } from './text-limits'

export interface AnswerValues {
  question: string
  answerSource: 'new' | 'existing'
  newAnswer: string
  existingAnswer: string
}

export type AnswerErrors = Record<'question' | 'answer', string | null>

const MISSING_ANSWER_ERRORS = { new: 'Write the answer', existing: 'Choose an answer' }

export function getSelectedAnswer(values: AnswerValues): string {
  return values.answerSource === 'new' ? values.newAnswer : values.existingAnswer
}

export function getAnswerErrors(values: AnswerValues): AnswerErrors {
  const answer = getSelectedAnswer(values)
  return {
    question: values.question.trim()
      ? getLengthError(values.question, MAX_QUESTION_LENGTH)
      : 'Write the question',
    answer: answer.trim()
      ? getLengthError(answer, MAX_ANSWER_LENGTH)
      : MISSING_ANSWER_ERRORS[values.answerSource],
  }
}
