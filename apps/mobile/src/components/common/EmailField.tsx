import { TextField, type TextFieldProps } from '@/components/ui/TextField'

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com'

export function EmailField(props: TextFieldProps) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
}
