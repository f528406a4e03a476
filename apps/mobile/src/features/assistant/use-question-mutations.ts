import { useMutation } from '@tanstack/react-query'

import {
  answerQuestionMutation,
  dismissQuestionMutation,
  listUnansweredQuestionsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import { cacheWorkspace } from './workspace-cache'

function refetchQuestions(): void {
  void queryClient.invalidateQueries({ queryKey: listUnansweredQuestionsQueryKey() })
}

export function useQuestionMutations() {
  const answerMutation = useMutation({
    ...answerQuestionMutation(),
    onSuccess: async (workspace) => {
      await cacheWorkspace(workspace)
      showToast('Added to the knowledge')
    },
    onSettled: refetchQuestions,
  })
  const dismissMutation = useMutation({
    ...dismissQuestionMutation(),
    onSuccess: () => showToast('Question dismissed'),
    onSettled: refetchQuestions,
  })
  return { answerMutation, dismissMutation }
}
