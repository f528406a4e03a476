import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import { requestPasswordResetMutation } from '@/api/generated/@tanstack/react-query.gen'
import { EmailField, INVALID_EMAIL_MESSAGE } from '@/components/common/EmailField'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/lib/use-announcement'

const ERROR_MESSAGES = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  mail_not_configured:
    'Your Baton server can’t send email. Ask the person who runs it to reset your password.',
  rate_limited: 'Too many requests. Use a link we already sent, or try again in an hour.',
}

interface ForgotPasswordFormProps {
  email: string
  onChangeEmail: (email: string) => void
  onClose: () => void
}

export function ForgotPasswordForm({ email, onChangeEmail, onClose }: ForgotPasswordFormProps) {
  const resetRequest = useMutation(requestPasswordResetMutation())
  const requestLink = () => resetRequest.mutate({ body: { email } })
  useAnnouncement(resetRequest.isSuccess ? 'Check your email for the link.' : null)

  if (resetRequest.isSuccess) {
    return (
      <>
        <Text role="status" color="textSecondary">
          If <Text weight="medium">{resetRequest.variables.body.email.trim()}</Text> has an account,
          a link is on its way. Open it within an hour to choose a new password.
        </Text>
        <Button label="Done" onPress={onClose} />
      </>
    )
  }
  return (
    <>
      <Text color="textSecondary">We’ll email you a link to choose a new one.</Text>
      <EmailField
        label="Your email"
        value={email}
        error={resetRequest.error && getErrorMessage(resetRequest.error, ERROR_MESSAGES)}
        onChangeText={onChangeEmail}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={requestLink}
      />
      <Button label="Send link" isLoading={resetRequest.isPending} onPress={requestLink} />
    </>
  )
}
