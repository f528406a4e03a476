import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { StyleSheet, View } from 'react-native'

import type { OrderItem } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { useBubbleAppearance } from '@/features/messages/bubble-appearance'
import { MessageText } from '@/features/messages/MessageText'
import { formatCount } from '@/lib/format/counts'
import { spacing } from '@/theme/tokens'

import { CardFrame } from './CardFrame'
import { countOrderUnits, formatOrderTotal } from './orders'

interface OrderLineProps {
  label: string
  items: OrderItem[]
  weight: 'regular' | 'semibold'
}

function OrderLine({ label, items, weight }: OrderLineProps) {
  const { textColor } = useBubbleAppearance()
  return (
    <View accessible style={styles.line}>
      <Text variant="label" weight={weight} color={textColor} style={styles.label}>
        {label}
      </Text>
      <Text variant="label" weight={weight} color={textColor} isNumeric>
        {formatOrderTotal(items)}
      </Text>
    </View>
  )
}

export function OrderContent({ items, note }: { items: OrderItem[]; note?: string | null }) {
  return (
    <CardFrame
      icon={ShoppingBag}
      title="Order"
      subtitle={formatCount(countOrderUnits(items), 'item')}
    >
      {items.map((item, index) => (
        <OrderLine
          key={index}
          label={`${item.quantity} × ${item.product_id}`}
          items={[item]}
          weight="regular"
        />
      ))}
      <OrderLine label="Total" items={items} weight="semibold" />
      {note && <MessageText text={note} />}
    </CardFrame>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
})
