import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorCode } from '@/api/errors'
import type { WorkspaceResponse } from '@/api/generated'
import { updateWorkspaceMutation } from '@/api/generated/@tanstack/react-query.gen'
import { showToast } from '@/components/ui/toast-store'

import { getAssistantErrorMessage } from './assistant-errors'
import { mergeKnowledge } from './merge-knowledge'
import { getLengthError, MAX_KNOWLEDGE_LENGTH, MAX_NOTICE_LENGTH } from './text-limits'
import { cacheWorkspace, refetchWorkspace } from './workspace-cache'

/** An input's text. It follows `savedText` until the user edits it. */
function useEditedText(savedText: string) {
  const [{ text, baseText }, setState] = useState({ text: savedText, baseText: savedText })
  const isEdited = text.trim() !== baseText.trim()
  const [previousSavedText, setPreviousSavedText] = useState(savedText)
  if (savedText !== previousSavedText) {
    setPreviousSavedText(savedText)
    if (!isEdited && savedText !== baseText) setState({ text: savedText, baseText: savedText })
  }
  return {
    text,
    /** The saved text that the edits started from. */
    baseText,
    isEdited,
    setText: (text: string) => setState((state) => ({ ...state, text })),
    setBaseText: (baseText: string) => setState((state) => ({ ...state, baseText })),
  }
}

export function useAssistantForm(workspace: WorkspaceResponse) {
  const knowledge = useEditedText(workspace.assistant_knowledge)
  const notice = useEditedText(workspace.handoff_notice)
  const knowledgeError = getLengthError(knowledge.text, MAX_KNOWLEDGE_LENGTH)
  const noticeError = getLengthError(notice.text, MAX_NOTICE_LENGTH)

  const mutation = useMutation({
    ...updateWorkspaceMutation(),
    onSuccess: async (savedWorkspace, { body }) => {
      await cacheWorkspace(savedWorkspace)
      if ('assistant_knowledge' in body) knowledge.setBaseText(savedWorkspace.assistant_knowledge)
      if ('handoff_notice' in body) notice.setBaseText(savedWorkspace.handoff_notice)
      showToast('Saved')
    },
    onError: async (error) => {
      if (getErrorCode(error) === 'knowledge_changed') await refetchWorkspace()
    },
  })

  function submitChanges(expectedKnowledge: string, onSuccess?: () => void): void {
    const body = {
      ...(knowledge.isEdited && {
        assistant_knowledge: knowledge.text.trim(),
        expected_assistant_knowledge: expectedKnowledge,
      }),
      ...(notice.isEdited && { handoff_notice: notice.text.trim() }),
    }
    mutation.mutate({ body }, { onSuccess })
  }

  function mergeRemoteChanges(): void {
    const remote = workspace.assistant_knowledge
    knowledge.setText(mergeKnowledge({ base: knowledge.baseText, local: knowledge.text, remote }))
    knowledge.setBaseText(remote)
    mutation.reset()
    showToast('Combined. Check the text, then save.')
  }

  return {
    knowledge: { value: knowledge.text, error: knowledgeError, onChangeText: knowledge.setText },
    notice: { value: notice.text, error: noticeError, onChangeText: notice.setText },
    hasKnowledgeChanges: knowledge.isEdited,
    hasChanges: knowledge.isEdited || notice.isEdited,
    isValid: !knowledgeError && !noticeError,
    isSaving: mutation.isPending,
    hasConflict: getErrorCode(mutation.error) === 'knowledge_changed',
    saveError: mutation.error && getAssistantErrorMessage(mutation.error),
    saveChanges: (onSuccess?: () => void) => submitChanges(knowledge.baseText, onSuccess),
    overwriteRemoteChanges: () => submitChanges(workspace.assistant_knowledge),
    mergeRemoteChanges,
    clearSaveError: mutation.reset,
  }
}
