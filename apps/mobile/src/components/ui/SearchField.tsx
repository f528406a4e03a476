import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextInput } from './TextInput'

const MAX_QUERY_LENGTH = 100

interface SearchFieldProps {
  value: string
  placeholder: string
  onChangeText: (text: string) => void
  isDisabled?: boolean
}

export function SearchField({ value, placeholder, onChangeText, isDisabled }: SearchFieldProps) {
  const { colors } = useTheme()
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        value={value}
        placeholder={placeholder}
        onChangeText={onChangeText}
        readOnly={isDisabled}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
})
