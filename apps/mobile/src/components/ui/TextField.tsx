import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { ErrorText } from './ErrorText'
import { Text } from './Text'
import { TextInput, type TextInputProps } from './TextInput'

export interface TextFieldProps extends TextInputProps {
  label: string
  error?: string | null
  hint?: string
  trailing?: ReactNode
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const neutralBorderColor = isFocused ? colors.text : colors.border

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : neutralBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  input: { minHeight: 46, paddingHorizontal: spacing.md },
  multiline: { minHeight: 96 },
})
