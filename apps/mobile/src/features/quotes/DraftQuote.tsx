import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import type { QuotedMessage } from '@/api/generated'
import { IconButton } from '@/components/ui/IconButton'
import { spacing } from '@/theme/tokens'

import { QuoteSummary } from './QuoteSummary'

interface DraftQuoteProps {
  message: QuotedMessage
  contactName: string
  onRemove: () => void
}

export function DraftQuote({ message, contactName, onRemove }: DraftQuoteProps) {
  return (
    <View style={styles.quote}>
      <QuoteSummary message={message} contactName={contactName} />
      <IconButton icon={X} label="Remove quote" color="textSecondary" onPress={onRemove} />
    </View>
  )
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
})
