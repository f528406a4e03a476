import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/ui/SearchField'
import { spacing } from '@/theme/tokens'

interface InboxSearchFieldProps {
  value: string
  isOnline: boolean
  onChangeText: (text: string) => void
}

export function InboxSearchField({ value, isOnline, onChangeText }: InboxSearchFieldProps) {
  return (
    <View style={styles.container}>
      <SearchField
        value={isOnline ? value : ''}
        placeholder={isOnline ? 'Search name, phone or message' : 'Search needs a connection'}
        isDisabled={!isOnline}
        onChangeText={onChangeText}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
})
