import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { updateContactMutation } from '@/api/generated/@tanstack/react-query.gen'
import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { showToast } from '@/components/ui/toast-store'
import { navigateBack } from '@/lib/navigation'
import { queryClient } from '@/lib/query/query-client'

import {
  buildContactUpdate,
  type ContactEdits,
  getContactErrors,
  getFormValues,
  hasContactChanges,
} from './contact-form'
import { getContactQuery } from './contact-queries'
import { ContactFallback } from './ContactFallback'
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

  // Navigation waits for the render that disables `DiscardChangesGuard`.
  useEffect(() => {
    if (isSuccess) navigateBack()
  }, [isSuccess])

  const contact = contactQuery.data
  if (!contact) return <ContactFallback query={contactQuery} />
  const hasChanges = !isSuccess && hasContactChanges(contact, edits)
  return (
    <>
      <EditContactView
        values={getFormValues(contact, edits)}
        errors={getContactErrors(error)}
        isPhoneEditable={contact.source === 'web'}
        hasChanges={hasChanges}
        isSaving={isPending}
        onChange={(changes) => setEdits((currentEdits) => ({ ...currentEdits, ...changes }))}
        onSave={() => mutate({ path: { contact_id: contactId }, body: buildContactUpdate(edits) })}
      />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </>
  )
}
