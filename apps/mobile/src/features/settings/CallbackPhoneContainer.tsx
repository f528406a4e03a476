import { useState } from 'react'

import { FormScreen } from '@/components/common/FormScreen'
import { INVALID_PHONE_MESSAGE, PhoneField } from '@/components/common/PhoneField'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast-store'
import { useAccount } from '@/features/session/account-context'

import { describeProfileError, useProfileUpdate } from './use-profile-update'

export function CallbackPhoneContainer() {
  const storedPhone = useAccount().member.callback_phone ?? ''
  const [phone, setPhone] = useState(storedPhone)
  const profileUpdate = useProfileUpdate()
  const errors = describeProfileError(profileUpdate.error, INVALID_PHONE_MESSAGE)

  function savePhone(): void {
    profileUpdate.mutate(
      { body: { callback_phone: phone || null } },
      { onSuccess: () => showToast(phone ? 'Callback phone saved' : 'Callback phone removed') },
    )
  }

  return (
    <FormScreen
      title="Callback phone"
      hasChanges={phone !== storedPhone}
      isSubmitting={profileUpdate.isPending}
      isComplete={profileUpdate.isSuccess}
      error={errors.form}
      onSubmit={savePhone}
    >
      <Text color="textSecondary">
        When you call a customer, Baton rings this number first and connects them once you answer.
      </Text>
      <PhoneField
        label="Phone number"
        hint="Start with + and the country code."
        value={phone}
        error={errors.field}
        onChangeText={setPhone}
        autoComplete="tel"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={savePhone}
      />
    </FormScreen>
  )
}
