import { useRef, useState } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import type { LoginRequest } from '@/api/generated'
import { EmailField } from '@/components/common/EmailField'
import { Logo } from '@/components/common/Logo'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { PasswordField } from '@/components/ui/PasswordField'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme/tokens'

import { ForgotPasswordForm } from './ForgotPasswordForm'
import type { SignInErrors } from './sign-in-errors'

interface SignInViewProps {
  errors: SignInErrors
  isSessionExpired: boolean
  isSubmitting: boolean
  onSubmit: (credentials: LoginRequest) => void
}

export function SignInView({ errors, isSessionExpired, isSubmitting, onSubmit }: SignInViewProps) {
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  const [isResetOpen, setIsResetOpen] = useState(false)
  const passwordInput = useRef<TextInput>(null)
  const submitForm = () => onSubmit({ email, password })
  const closeResetSheet = () => setIsResetOpen(false)

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Logo />
        <View style={styles.introduction}>
          <Text role="heading" variant="screenTitle">
            Sign in to Baton
          </Text>
          <Text color="textSecondary">
            {isSessionExpired
              ? 'You were signed out. Sign in again to continue.'
              : 'Your team’s WhatsApp and web chats.'}
          </Text>
        </View>
        <EmailField
          label="Email"
          value={email}
          error={errors.email}
          onChangeText={setEmail}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          label="Password"
          value={password}
          error={errors.password}
          onChangeText={setPassword}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <ErrorText message={errors.form} />
        <View style={styles.actions}>
          <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
          <Button label="Forgot password?" variant="plain" onPress={() => setIsResetOpen(true)} />
        </View>
        <Text variant="label" weight="regular" color="textSecondary" isCentered>
          No account? Ask your team admin for an invite.
        </Text>
      </ScreenScrollView>
      <Sheet title="Reset your password" isOpen={isResetOpen} onClose={closeResetSheet}>
        <ForgotPasswordForm email={email} onChangeEmail={setEmail} onClose={closeResetSheet} />
      </Sheet>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: 72 },
  introduction: { gap: spacing.xs, marginVertical: spacing.sm },
  actions: { flexGrow: 1, gap: spacing.sm, marginTop: spacing.sm },
})
