import { isPossiblePhoneNumber } from 'libphonenumber-js/min'
import { useState } from 'react'

import { INVALID_PHONE_MESSAGE, PhoneField } from '@/components/common/PhoneField'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'

const MAX_NAME_LENGTH = 100

export interface Recipient {
  phone: string
  name: string
}

interface RecipientFormProps {
  recipient: Recipient
  isPhoneRejected: boolean
  onChange: (recipient: Recipient) => void
  onSubmit: () => void
}

export function RecipientForm({
  recipient,
  isPhoneRejected,
  onChange,
  onSubmit,
}: RecipientFormProps) {
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isPhoneValid = !isPhoneRejected && isPossiblePhoneNumber(recipient.phone)
  const hasPhoneError = isPhoneRejected || (isSubmitted && !isPhoneValid)

  function submitRecipient(): void {
    setIsSubmitted(true)
    if (isPhoneValid) onSubmit()
  }

  return (
    <>
      <Text color="textSecondary">
        A WhatsApp chat starts with an approved template. You can write freely once they reply.
      </Text>
      <PhoneField
        label="Phone number"
        autoFocus
        value={recipient.phone}
        error={hasPhoneError ? INVALID_PHONE_MESSAGE : null}
        onChangeText={(phone) => onChange({ ...recipient, phone })}
      />
      <TextField
        label="Name (optional)"
        value={recipient.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        onChangeText={(name) => onChange({ ...recipient, name })}
        onSubmitEditing={submitRecipient}
      />
      <Button label="Choose template" onPress={submitRecipient} />
    </>
  )
}
