import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import {
  getAutomationsOptions,
  updateAutomationsMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { FormFallback } from '@/components/common/FormFallback'
import { StackScreen } from '@/components/common/StackScreen'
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

function hasErrors(errors: FormErrors): boolean {
  return Object.values(errors).some(Boolean)
}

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
    if (hasErrors(formErrors)) return
    saveMutation.mutate(
      { body: buildRequestBody(editedForm) },
      {
        onSuccess: (automations) => {
          queryClient.setQueryData(getAutomationsOptions().queryKey, automations)
          // An edit made during the request stays unsaved.
          setEditedForm((currentForm) => (currentForm === editedForm ? null : currentForm))
          showToast('Automations saved')
        },
      },
    )
  }

  if (!form) {
    return (
      <FormFallback title="Automations" query={automationsQuery} groupHeights={[74, 74, 148, 74]} />
    )
  }
  const saveError = saveMutation.error && getErrorMessage(saveMutation.error)
  return (
    <StackScreen
      title="Automations"
      action={{
        label: 'Save',
        onPress: saveForm,
        isDisabled: !editedForm,
        isLoading: saveMutation.isPending,
      }}
      error={hasErrors(errors) ? 'Not saved. Check the fields below.' : saveError}
    >
      <AutomationsView
        form={form}
        errors={errors}
        onChange={(changes) => setEditedForm({ ...form, ...changes })}
      />

      <DiscardChangesGuard hasChanges={editedForm !== null} />
    </StackScreen>
  )
}
