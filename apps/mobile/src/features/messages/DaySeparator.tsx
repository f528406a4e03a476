import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui/Text'
import { useClockValue } from '@/lib/clock'
import { formatDay } from '@/lib/format/dates'
import { spacing } from '@/theme/tokens'

export function DaySeparator({ timestamp }: { timestamp: string }) {
  const day = useClockValue((now) => formatDay(timestamp, now))
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      isCentered
      style={styles.day}
    >
      {day}
    </Text>
  )
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
})
