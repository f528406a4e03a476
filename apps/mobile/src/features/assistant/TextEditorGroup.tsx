import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { ListGroup } from '@/components/ui/ListGroup'
import { Text } from '@/components/ui/Text'
import { TextInput } from '@/components/ui/TextInput'
import { countCharacters } from '@/lib/text-length'
import { useFontScale } from '@/theme/font-scale'
import { spacing, typography } from '@/theme/tokens'

// Keeps the whole input between the header and the keyboard.
const MAX_WINDOW_HEIGHT_RATIO = 0.3

export interface TextFieldState {
  value: string
  error: string | null
  onChangeText: (text: string) => void
}

interface TextEditorGroupProps extends TextFieldState {
  title: string
  placeholder: string
  footer?: string
  maxLength: number
  lineCount: number
}

export function TextEditorGroup({
  title,
  footer,
  error,
  maxLength,
  lineCount,
  ...inputProps
}: TextEditorGroupProps) {
  const windowHeight = useWindowDimensions().height
  const fontScale = useFontScale()
  const lineHeight = typography.body.lineHeight * fontScale
  const maxLineCount = Math.floor((windowHeight * MAX_WINDOW_HEIGHT_RATIO) / lineHeight)
  const height = Math.min(lineCount, maxLineCount) * lineHeight
  const length = countCharacters(inputProps.value)
  const counter = (
    <Text variant="label" weight="regular" color={error ? 'error' : 'textSecondary'} isNumeric>
      {`${length.toLocaleString('en')} / ${maxLength.toLocaleString('en')}`}
    </Text>
  )
  return (
    <View style={styles.group}>
      <ListGroup title={title} titleAccessory={counter} footer={footer}>
        <View style={[styles.frame, { height }]}>
          <TextInput {...inputProps} aria-label={title} multiline style={styles.input} />
        </View>
      </ListGroup>
      {error && (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  error: { paddingHorizontal: spacing.lg },
  frame: { flexDirection: 'row', marginVertical: spacing.md },
  input: {
    paddingHorizontal: spacing.lg,
    paddingTop: 0,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
})
