import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { navigateBack } from '@/lib/navigation'
import { useTheme } from '@/theme/theme-context'
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface StackHeaderProps {
  title: string
  action?: { label: string; onPress: () => void; isDisabled?: boolean; isLoading?: boolean }
}

export function StackHeader({ title, action }: StackHeaderProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <Text
        role="heading"
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        weight="semibold"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={action.isDisabled || action.isLoading}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.isLoading ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <Text
              variant="rowTitle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              color={action.isDisabled ? 'textDisabled' : 'unread'}
            >
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
})
