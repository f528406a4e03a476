import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import type { TextInput } from 'react-native'

import { changePasswordMutation } from '@/api/generated/@tanstack/react-query.gen'
import { FormScreen } from '@/components/common/FormScreen'
import { PasswordField } from '@/components/ui/PasswordField'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast-store'
import { repeatPushRegistration } from '@/features/notifications/use-push-registration'

import { describePasswordError } from './password-errors'

export function PasswordContainer() {
  const [currentPassword, setCurrentPassword] = useState('')
  const [newPassword, setNewPassword] = useState('')
  const newPasswordInput = useRef<TextInput>(null)
  const passwordChange = useMutation({
    ...changePasswordMutation(),
    onSuccess: () => {
      showToast('Password changed')
      // The server clears the push token when it revokes the other sessions.
      repeatPushRegistration()
    },
  })
  const errors = describePasswordError(passwordChange.error)

  function savePassword(): void {
    passwordChange.mutate({
      body: { current_password: currentPassword, new_password: newPassword },
    })
  }

  return (
    <FormScreen
      title="Change password"
      hasChanges={currentPassword !== '' || newPassword !== ''}
      isSubmitting={passwordChange.isPending}
      isComplete={passwordChange.isSuccess}
      error={errors.form}
      onSubmit={savePassword}
    >
      <Text color="textSecondary">You stay signed in here. Any other phone is signed out.</Text>
      <PasswordField
        label="Current password"
        value={currentPassword}
        error={errors.currentPassword}
        onChangeText={setCurrentPassword}
        autoComplete="current-password"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <PasswordField
        ref={newPasswordInput}
        label="New password"
        hint="At least 10 characters."
        value={newPassword}
        error={errors.newPassword}
        onChangeText={setNewPassword}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={savePassword}
      />
    </FormScreen>
  )
}
