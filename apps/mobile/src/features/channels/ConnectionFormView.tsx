import { useRef, useState } from 'react'
import type { TextInput } from 'react-native'

import type { WhatsAppConnection, WhatsAppConnectionRequest } from '@/api/generated'
import { FormScreen } from '@/components/common/FormScreen'
import { PasswordField } from '@/components/ui/PasswordField'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'

import type { ConnectionErrors } from './connection-errors'

export const CONNECTION_FORM_TITLE = 'Connect WhatsApp'

interface ConnectionFormViewProps {
  connection: WhatsAppConnection | null
  errors: ConnectionErrors
  isSaving: boolean
  isSaved: boolean
  onSubmit: (values: WhatsAppConnectionRequest) => void
}

export function ConnectionFormView({
  connection,
  errors,
  isSaving,
  isSaved,
  onSubmit,
}: ConnectionFormViewProps) {
  const savedPhoneNumberId = connection?.phone_number_id ?? ''
  const savedAccountId = connection?.business_account_id ?? ''
  const [phoneNumberId, setPhoneNumberId] = useState(savedPhoneNumberId)
  const [accountId, setAccountId] = useState(savedAccountId)
  const [accessToken, setAccessToken] = useState('')
  const accountIdInput = useRef<TextInput>(null)
  const accessTokenInput = useRef<TextInput>(null)
  const hasChanges =
    phoneNumberId !== savedPhoneNumberId || accountId !== savedAccountId || accessToken !== ''

  function submitForm(): void {
    onSubmit({
      phone_number_id: phoneNumberId,
      business_account_id: accountId,
      access_token: accessToken,
    })
  }

  return (
    <FormScreen
      title={CONNECTION_FORM_TITLE}
      submitLabel="Connect"
      hasChanges={hasChanges}
      canSubmit
      isSubmitting={isSaving}
      isComplete={isSaved}
      error={errors.form}
      onSubmit={submitForm}
    >
      <Text color="textSecondary">Both IDs are in your Meta app, under WhatsApp, API Setup.</Text>
      <TextField
        label="Phone number ID"
        value={phoneNumberId}
        error={errors.phone_number_id}
        onChangeText={setPhoneNumberId}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => accountIdInput.current?.focus()}
      />
      <TextField
        ref={accountIdInput}
        label="Business account ID"
        value={accountId}
        error={errors.business_account_id}
        onChangeText={setAccountId}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => accessTokenInput.current?.focus()}
      />
      <PasswordField
        ref={accessTokenInput}
        label="Access token"
        hint="A permanent system user token with the WhatsApp messaging and management permissions. Baton never shows it again."
        value={accessToken}
        error={errors.access_token}
        onChangeText={setAccessToken}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  )
}
