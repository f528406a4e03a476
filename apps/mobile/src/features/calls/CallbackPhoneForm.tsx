import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import {
  getAccountQueryKey,
  updateProfileMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { INVALID_PHONE_MESSAGE, PhoneField } from '@/components/common/PhoneField'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { queryClient } from '@/lib/query/query-client'

export function CallbackPhoneForm({ onSaved }: { onSaved: () => void }) {
  const [phone, setPhone] = useState('')
  const mutation = useMutation({
    ...updateProfileMutation(),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }),
  })
  const error =
    mutation.error && getErrorMessage(mutation.error, { invalid_request: INVALID_PHONE_MESSAGE })

  function savePhone(): void {
    mutation.mutate({ body: { callback_phone: phone } }, { onSuccess: onSaved })
  }

  return (
    <>
      <Text role="heading" variant="sheetTitle">
        Add your phone number
      </Text>
      <Text color="textSecondary">Baton rings your phone first, then connects the customer.</Text>
      <PhoneField
        label="Callback phone"
        hint="Customers see the business number, not this one."
        autoFocus
        autoComplete="tel"
        returnKeyType="done"
        value={phone}
        error={error}
        onChangeText={setPhone}
        onSubmitEditing={savePhone}
      />
      <Button label="Save and call" isLoading={mutation.isPending} onPress={savePhone} />
    </>
  )
}
