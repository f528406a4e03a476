import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import type { HistoryEdge } from './use-history-edge'

/** Has one height in every status, so that a change of status does not move the messages. */
export function HistoryEdgeStatus({ edge }: { edge: HistoryEdge }) {
  const { colors } = useTheme()
  const { direction, status, loadPage } = edge
  return (
    <View style={styles.status}>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel={`Loading ${direction} history`}
          color={colors.textSecondary}
        />
      )}
      {status === 'offline' && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          Reconnect to see {direction} messages.
        </Text>
      )}
      {status === 'error' && (
        <>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            Couldn’t load {direction} messages.
          </Text>
          <Chip label="Retry" leading={<Icon icon={RotateCw} size={13} />} onPress={loadPage} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1 },
})
