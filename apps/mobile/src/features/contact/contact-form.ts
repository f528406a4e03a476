import { ApiError, getErrorMessage } from '@/api/errors'
import type { ContactResponse, ContactUpdate } from '@/api/generated'
import { INVALID_PHONE_MESSAGE } from '@/components/common/PhoneField'

type ContactField = 'name' | 'phone' | 'notes'

/** Holds only the fields that were typed in, so that saving keeps a teammate's other edits. */
export type ContactEdits = Partial<Record<ContactField, string>>
export type ContactErrors = Partial<Record<ContactField | 'form', string>>

const FIELD_MESSAGES: Record<ContactField, string> = {
  name: 'Enter a name of up to 100 characters',
  phone: INVALID_PHONE_MESSAGE,
  notes: 'Notes can be up to 5,000 characters',
}

export function getFormValues(contact: ContactResponse, edits: ContactEdits) {
  return { name: contact.name, phone: contact.phone ?? '', notes: contact.notes, ...edits }
}

export function hasContactChanges(contact: ContactResponse, edits: ContactEdits): boolean {
  const { name, phone, notes } = getFormValues(contact, edits)
  return name !== contact.name || (phone || null) !== contact.phone || notes !== contact.notes
}

export function buildContactUpdate(edits: ContactEdits): ContactUpdate {
  return edits.phone === '' ? { ...edits, phone: null } : edits
}

export function getContactErrors(error: unknown): ContactErrors {
  if (!error) return {}
  const invalidFields = error instanceof ApiError ? Object.keys(error.details.fields ?? {}) : []
  const messages = Object.entries(FIELD_MESSAGES).filter(([field]) => invalidFields.includes(field))
  return messages.length > 0 ? Object.fromEntries(messages) : { form: getErrorMessage(error) }
}
