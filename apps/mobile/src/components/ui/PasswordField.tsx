import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'

import { IconButton } from './IconButton'
import { TextField, type TextFieldProps } from './TextField'

export function PasswordField(props: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
