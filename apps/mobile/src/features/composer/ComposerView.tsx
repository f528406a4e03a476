import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { GrowingTextInput } from '@/components/ui/GrowingTextInput'
import { IconButton } from '@/components/ui/IconButton'
import { formatCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

const MAX_TEXT_LENGTH = 4096

interface ComposerViewProps {
  text: string
  placeholder: string
  leadingActions?: ReactNode
  trailingActions?: ReactNode
  onChangeText: (text: string) => void
  onSend: () => void
}

export function ComposerView({
  text,
  placeholder,
  leadingActions,
  trailingActions,
  onChangeText,
  onSend,
}: ComposerViewProps) {
  const { colors } = useTheme()
  const textLength = [...text.trim()].length
  const excessLength = textLength - MAX_TEXT_LENGTH
  return (
    <>
      {excessLength > 0 && (
        <ErrorText
          message={`Too long to send. Remove ${formatCount(excessLength, 'character')}.`}
        />
      )}
      <View
        style={[
          styles.composer,
          { backgroundColor: colors.surface, borderColor: colors.separator },
        ]}
      >
        <View style={styles.leadingActions}>{leadingActions}</View>
        <GrowingTextInput
          aria-label="Message"
          value={text}
          placeholder={placeholder}
          onChangeText={onChangeText}
        />
        {trailingActions}
        <IconButton
          icon={ArrowUp}
          label="Send"
          color="textInverse"
          fill="text"
          isDisabled={textLength === 0 || excessLength > 0}
          onPress={onSend}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  leadingActions: { flexDirection: 'row', minWidth: spacing.md },
})
