import { FormScreen } from '@/components/common/FormScreen'
import { PhoneField } from '@/components/common/PhoneField'
import { TextField } from '@/components/ui/TextField'

import type { ContactEdits, ContactErrors } from './contact-form'

interface EditContactViewProps {
  values: Required<ContactEdits>
  errors: ContactErrors
  isPhoneEditable: boolean
  hasChanges: boolean
  isSaving: boolean
  isSaved: boolean
  onChange: (edits: ContactEdits) => void
  onSave: () => void
}

export function EditContactView({
  values,
  errors,
  isPhoneEditable,
  hasChanges,
  isSaving,
  isSaved,
  onChange,
  onSave,
}: EditContactViewProps) {
  return (
    <FormScreen
      title="Edit contact"
      hasChanges={hasChanges}
      isSubmitting={isSaving}
      isComplete={isSaved}
      error={errors.form}
      onSubmit={onSave}
    >
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isPhoneEditable && (
        <PhoneField
          label="Phone"
          value={values.phone}
          error={errors.phone}
          hint="Add a number to call this visitor from the chat."
          onChangeText={(phone) => onChange({ phone })}
          autoComplete="off"
        />
      )}
      <TextField
        label="Notes"
        value={values.notes}
        error={errors.notes}
        hint="Only your team can see notes."
        onChangeText={(notes) => onChange({ notes })}
        multiline
      />
    </FormScreen>
  )
}
