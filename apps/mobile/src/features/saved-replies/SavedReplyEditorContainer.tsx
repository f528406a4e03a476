import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorCode, getErrorMessage } from '@/api/errors'
import {
  createSavedReply,
  deleteSavedReply,
  type SavedReplyRequest,
  updateSavedReply,
} from '@/api/generated'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { showToast } from '@/components/ui/toast-store'

import { getSavedRepliesQuery, refetchSavedReplies } from './saved-reply-cache'
import { type SavedReplyErrors, validateSavedReply } from './saved-reply-validation'
import { SavedReplyEditorView } from './SavedReplyEditorView'

const ERROR_MESSAGES = {
  saved_reply_limit: 'Your team has 200 saved replies, which is the limit. Delete one first.',
}

export function SavedReplyEditorContainer({ savedReplyId }: { savedReplyId?: string }) {
  const savedReply = useQuery(getSavedRepliesQuery()).data?.items.find(
    ({ id }) => id === savedReplyId,
  )
  const [editedValues, setEditedValues] = useState<SavedReplyRequest | null>(null)
  const [errors, setErrors] = useState<SavedReplyErrors & { form?: string }>({})
  const [isDeleteOpen, setIsDeleteOpen] = useState(false)
  const storedValues = { shortcut: savedReply?.shortcut ?? '', body: savedReply?.body ?? '' }
  const values = editedValues ?? storedValues
  const hasChanges = values.shortcut !== storedValues.shortcut || values.body !== storedValues.body

  const saveMutation = useMutation({
    mutationFn: (body: SavedReplyRequest) =>
      savedReply
        ? updateSavedReply({ path: { saved_reply_id: savedReply.id }, body })
        : createSavedReply({ body }),
    onSuccess: ({ data }) => showToast(`Saved /${data.shortcut}`),
    onError: (error) => {
      if (getErrorCode(error) === 'duplicate_shortcut') {
        setErrors({ shortcut: 'Another saved reply has this shortcut' })
      } else setErrors({ form: getErrorMessage(error, ERROR_MESSAGES) })
    },
    onSettled: () => void refetchSavedReplies(),
  })
  const deleteMutation = useMutation({
    mutationFn: (id: string) => deleteSavedReply({ path: { saved_reply_id: id } }),
    onSettled: () => void refetchSavedReplies(),
  })
  const isComplete = saveMutation.isSuccess || deleteMutation.isSuccess

  function changeValues(changedValues: SavedReplyRequest): void {
    setEditedValues(changedValues)
    setErrors({})
  }

  function saveValues(): void {
    const validationErrors = validateSavedReply(values)
    setErrors(validationErrors)
    if (!validationErrors.shortcut && !validationErrors.body) saveMutation.mutate(values)
  }

  return (
    <>
      <SavedReplyEditorView
        values={values}
        errors={errors}
        hasChanges={hasChanges}
        isSubmitting={saveMutation.isPending}
        isComplete={isComplete}
        error={errors.form}
        onChange={changeValues}
        onSubmit={saveValues}
        onDelete={savedReply && (() => setIsDeleteOpen(true))}
      />
      {savedReply && (
        <ConfirmSheet
          isOpen={isDeleteOpen && !isComplete}
          title={`Delete /${savedReply.shortcut}?`}
          message="It will be removed for your whole team."
          confirmLabel="Delete"
          isDestructive
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
          onConfirm={() => deleteMutation.mutate(savedReply.id)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </>
  )
}
