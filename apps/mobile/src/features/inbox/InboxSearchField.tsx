import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/ui/SearchField'
import { useIsLargeText } from '@/theme/font-scale'
import { spacing } from '@/theme/tokens'

const PLACEHOLDERS = {
  full: { online: 'Search name, phone or message', offline: 'Search needs a connection' },
  short: { online: 'Search', offline: 'Search is offline' },
}

interface InboxSearchFieldProps {
  value: string
  isOnline: boolean
  onChangeText: (text: string) => void
}

export function InboxSearchField({ value, isOnline, onChangeText }: InboxSearchFieldProps) {
  const placeholders = PLACEHOLDERS[useIsLargeText() ? 'short' : 'full']
  return (
    <View style={styles.container}>
      <SearchField
        value={isOnline ? value : ''}
        placeholder={isOnline ? placeholders.online : placeholders.offline}
        isDisabled={!isOnline}
        onChangeText={onChangeText}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
})
