import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { GrowingTextInput } from '@/components/ui/GrowingTextInput'
import { IconButton } from '@/components/ui/IconButton'
import { getDirectionStyle } from '@/lib/format/text-direction'
import { countExcessCharacters, describeExcessLength, MAX_MESSAGE_LENGTH } from '@/lib/text-length'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

const COMPOSER_APPEARANCES = {
  reply: { inputLabel: 'Message', sendButton: { label: 'Send', fill: 'text' } },
  note: {
    inputLabel: 'Private note',
    sendButton: { label: 'Add note', fill: 'warning' },
  },
} as const

interface ComposerViewProps {
  variant?: keyof typeof COMPOSER_APPEARANCES
  text: string
  placeholder: string
  inputRef?: Ref<TextInput>
  /** Rendered inside the frame, above the input. */
  header?: ReactNode
  leadingActions?: ReactNode
  trailingActions?: ReactNode
  onChangeText: (text: string) => void
  onMoveCursor: (cursorIndex: number) => void
  onSend: () => void
}

export function ComposerView({
  variant = 'reply',
  text,
  placeholder,
  inputRef,
  header,
  leadingActions,
  trailingActions,
  onChangeText,
  onMoveCursor,
  onSend,
}: ComposerViewProps) {
  const { colors } = useTheme()
  const { inputLabel, sendButton } = COMPOSER_APPEARANCES[variant]
  const excessLength = countExcessCharacters(text, MAX_MESSAGE_LENGTH)
  const borderColor = variant === 'note' ? colors.warning : colors.separator
  return (
    <>
      <ErrorText message={describeExcessLength(excessLength, 'send')} />
      <View style={[styles.composer, { backgroundColor: colors.surface, borderColor }]}>
        {header}
        <View style={styles.inputRow}>
          <View style={styles.leadingActions}>{leadingActions}</View>
          <GrowingTextInput
            ref={inputRef}
            aria-label={inputLabel}
            value={text}
            placeholder={placeholder}
            autoFocus={variant === 'note'}
            textAlign={getDirectionStyle(text)?.textAlign}
            onChangeText={onChangeText}
            onSelectionChange={({ nativeEvent }) => onMoveCursor(nativeEvent.selection.end)}
          />
          {trailingActions}
          <IconButton
            {...sendButton}
            icon={ArrowUp}
            color="textInverse"
            isDisabled={text.trim() === '' || excessLength > 0}
            onPress={onSend}
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  composer: { padding: spacing.xs, borderWidth: 1, borderRadius: radius.sheet },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  leadingActions: { flexDirection: 'row', minWidth: spacing.md },
})
