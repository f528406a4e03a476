import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { updateContactMutation } from '@/api/generated/@tanstack/react-query.gen'
import { FormFallback } from '@/components/common/FormFallback'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import {
  buildContactUpdate,
  type ContactEdits,
  getContactErrors,
  getFormValues,
  hasContactChanges,
} from './contact-form'
import { getContactQuery } from './contact-queries'
import { EditContactView } from './EditContactView'

export function EditContactContainer({ contactId }: { contactId: string }) {
  const contactQuery = useQuery(getContactQuery(contactId))
  const [edits, setEdits] = useState<ContactEdits>({})
  const { mutate, error, isPending, isSuccess } = useMutation({
    ...updateContactMutation(),
    onSuccess: (contact) => {
      queryClient.setQueryData(getContactQuery(contactId).queryKey, contact)
      showToast('Contact saved')
    },
  })

  const contact = contactQuery.data
  if (!contact) {
    return <FormFallback title="Edit contact" query={contactQuery} groupHeights={[48, 98]} />
  }
  return (
    <EditContactView
      values={getFormValues(contact, edits)}
      errors={getContactErrors(error)}
      isPhoneEditable={contact.source === 'web'}
      hasChanges={hasContactChanges(contact, edits)}
      isSaving={isPending}
      isSaved={isSuccess}
      onChange={(changes) => setEdits((currentEdits) => ({ ...currentEdits, ...changes }))}
      onSave={() => mutate({ path: { contact_id: contactId }, body: buildContactUpdate(edits) })}
    />
  )
}
