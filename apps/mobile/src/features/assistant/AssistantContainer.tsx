import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import type { WorkspaceResponse } from '@/api/generated'
import {
  getWorkspaceOptions,
  updateWorkspaceMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { FormFallback } from '@/components/common/FormFallback'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { showToast } from '@/components/ui/toast-store'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { AssistantView } from './AssistantView'
import { KnowledgeConflictSheet } from './KnowledgeConflictSheet'
import { QuestionPreview } from './QuestionPreview'
import { UnansweredQuestionList } from './UnansweredQuestionList'
import { useAssistantForm } from './use-assistant-form'
import { cacheWorkspace } from './workspace-cache'

function openQuestion(questionId: string): void {
  router.navigate({
    pathname: '/settings/assistant/questions/[questionId]',
    params: { questionId },
  })
}

export function AssistantContainer() {
  const workspaceQuery = useQuery(getWorkspaceOptions())
  useRealtimeEvents((event) => {
    if (event.type === 'workspace.updated') void workspaceQuery.refetch()
  })
  if (!workspaceQuery.data) {
    return <FormFallback title="Assistant" query={workspaceQuery} groupHeights={[52, 204, 60]} />
  }
  return <AssistantForm workspace={workspaceQuery.data} />
}

function AssistantForm({ workspace }: { workspace: WorkspaceResponse }) {
  const form = useAssistantForm(workspace)
  // An answer is added to the saved knowledge, so this question waits until edits are saved.
  const [pendingQuestionId, setPendingQuestionId] = useState<string | null>(null)
  const toggleMutation = useMutation({
    ...updateWorkspaceMutation(),
    onSuccess: cacheWorkspace,
    onError: (error) => showToast(getErrorMessage(error)),
  })
  const pendingToggle = toggleMutation.isPending ? toggleMutation.variables.body : null

  function saveAndOpenQuestion(): void {
    setPendingQuestionId(null)
    if (!form.isValid) showToast('Shorten the text before saving.')
    else if (pendingQuestionId) form.saveChanges(() => openQuestion(pendingQuestionId))
  }

  return (
    <>
      <AssistantView
        isEnabled={pendingToggle?.assistant_enabled ?? workspace.assistant_enabled}
        knowledge={form.knowledge}
        notice={form.notice}
        canSave={form.hasChanges && form.isValid}
        isSaving={form.isSaving}
        saveError={form.saveError}
        onToggle={(isEnabled) => toggleMutation.mutate({ body: { assistant_enabled: isEnabled } })}
        onSave={form.saveChanges}
      >
        <QuestionPreview knowledge={form.knowledge.value} isDisabled={!!form.knowledge.error} />
        <UnansweredQuestionList
          onAddAnswer={form.hasKnowledgeChanges ? setPendingQuestionId : openQuestion}
        />
      </AssistantView>
      <ConfirmSheet
        isOpen={pendingQuestionId !== null}
        title="Save your changes first?"
        message="The answer is added to the saved knowledge, so your edits need saving before it."
        confirmLabel="Save and continue"
        onConfirm={saveAndOpenQuestion}
        onClose={() => setPendingQuestionId(null)}
      />
      <KnowledgeConflictSheet
        isOpen={form.hasConflict}
        onMerge={form.mergeRemoteChanges}
        onOverwrite={form.overwriteRemoteChanges}
        onClose={form.clearSaveError}
      />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </>
  )
}
