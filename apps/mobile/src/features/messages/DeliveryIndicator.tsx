import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { StyleSheet, View } from 'react-native'

import type { DeliveryStatus } from '@/api/generated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useBubbleAppearance } from './bubble-appearance'

const DELIVERY_APPEARANCES: Record<DeliveryStatus, { icon: LucideIcon; label: string }> = {
  pending: { icon: Clock, label: 'Pending' },
  sent: { icon: Check, label: 'Sent' },
  delivered: { icon: CheckCheck, label: 'Delivered' },
  read: { icon: CheckCheck, label: 'Read' },
  failed: { icon: CircleAlert, label: 'Failed' },
}

export function DeliveryIndicator({ delivery }: { delivery: DeliveryStatus }) {
  const { secondaryColor } = useBubbleAppearance()
  const { icon, label } = DELIVERY_APPEARANCES[delivery]
  return (
    <View accessible role="img" aria-label={label} style={styles.indicator}>
      <Icon icon={icon} size={14} color={secondaryColor} />
      {/* Read and Delivered share an icon, so a word tells them apart. */}
      {delivery === 'read' && (
        <Text variant="caption" color={secondaryColor}>
          {label}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 3 },
})
