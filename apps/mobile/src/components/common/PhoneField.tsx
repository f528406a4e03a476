import { formatWithMask } from 'react-native-mask-input'

import { TextField, type TextFieldProps } from '@/components/ui/TextField'
import { formatPhone } from '@/lib/format/phones'

export const INVALID_PHONE_MESSAGE =
  'Enter the full number with its country code, like +44\u00a07700\u00a0900123'

/** Keeps the digits and an international prefix. It never guesses a missing country code. */
function removePunctuation(text: string): string {
  return text
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+')
    .replace(/(?!^)\+/g, '')
}

function maskPhone(phone: string): string {
  const mask = [...formatPhone(phone)].map((character) =>
    /[\d+]/.test(character) ? /[\d+]/ : character,
  )
  return formatWithMask({ text: phone, mask }).masked
}

interface PhoneFieldProps extends TextFieldProps {
  /** Without punctuation. The server validates it and converts it to E.164. */
  value: string
  onChangeText: (phone: string) => void
}

export function PhoneField({ value, onChangeText, ...fieldProps }: PhoneFieldProps) {
  return (
    <TextField
      inputMode="tel"
      placeholder="+44 7700 900123"
      {...fieldProps}
      value={maskPhone(value)}
      onChangeText={(text) => onChangeText(removePunctuation(text))}
    />
  )
}
