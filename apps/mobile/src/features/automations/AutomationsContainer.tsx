import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import {
  getAutomationsOptions,
  updateAutomationsMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { StackHeader } from '@/components/ui/StackHeader'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import {
  type AutomationsForm,
  buildRequestBody,
  createForm,
  type FormErrors,
  validateForm,
} from './automations-form'
import { AutomationsView } from './AutomationsView'

export function AutomationsContainer() {
  const automationsQuery = useQuery(getAutomationsOptions())
  const saveMutation = useMutation(updateAutomationsMutation())
  const [editedForm, setEditedForm] = useState<AutomationsForm | null>(null)
  const [errors, setErrors] = useState<FormErrors>({})
  const form = editedForm ?? (automationsQuery.data && createForm(automationsQuery.data))

  function saveForm(): void {
    if (!editedForm) return
    const formErrors = validateForm(editedForm)
    setErrors(formErrors)
    if (Object.values(formErrors).some(Boolean))
      return showToast('Not saved. Check the fields marked in red.')
    saveMutation.mutate(
      { body: buildRequestBody(editedForm) },
      {
        onSuccess: (automations) => {
          queryClient.setQueryData(getAutomationsOptions().queryKey, automations)
          // An edit made during the request stays unsaved.
          setEditedForm((currentForm) => (currentForm === editedForm ? null : currentForm))
          showToast('Automations saved')
        },
        onError: (error) => showToast(getErrorMessage(error)),
      },
    )
  }

  return (
    <Screen>
      <StackHeader
        title="Automations"
        action={{
          label: 'Save',
          onPress: saveForm,
          isDisabled: !editedForm,
          isLoading: saveMutation.isPending,
        }}
      />
      {form ? (
        <AutomationsView
          form={form}
          errors={errors}
          onChange={(changes) => setEditedForm({ ...form, ...changes })}
        />
      ) : (
        <QueryFallback query={automationsQuery} skeleton={<SkeletonRows rowCount={5} />} />
      )}
      <DiscardChangesGuard hasChanges={editedForm !== null} />
    </Screen>
  )
}
