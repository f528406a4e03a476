import { StyleSheet, View } from 'react-native'

import { formatBadgeCount } from '@/lib/format/counts'
import { useTheme } from '@/theme/theme-context'
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { Text } from './Text'

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme()
  if (count === 0) return null
  return (
    <View style={[styles.badge, { backgroundColor: colors.unread }]}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        weight="semibold"
        color="textInverse"
        isNumeric
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
