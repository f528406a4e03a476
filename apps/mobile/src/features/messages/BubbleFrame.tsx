import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DeliveryStatus } from '@/api/generated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { formatTime } from '@/lib/format/dates'
import { spacing } from '@/theme/tokens'

import { Bubble } from './Bubble'
import { BUBBLE_APPEARANCES, type BubbleVariant } from './bubble-appearance'
import { DeliveryIndicator } from './DeliveryIndicator'

const MENU_ACTIONS = [{ name: 'openMenu', label: 'Reply or copy' }]

export interface SenderLabel {
  text: string
  icon?: LucideIcon
}

interface BubbleFrameProps extends PropsWithChildren {
  variant: BubbleVariant
  timestamp: string
  /** Read by screen readers, which cannot see the bubble's side and color. */
  senderName?: string
  senderLabel?: SenderLabel
  delivery?: DeliveryStatus
  hasMedia?: boolean
  isEdited?: boolean
  /** Rendered below the bubble. */
  footer?: ReactNode
  onOpenMenu?: () => void
}

export function BubbleFrame({
  variant,
  timestamp,
  senderName = 'You',
  senderLabel,
  delivery,
  hasMedia,
  isEdited,
  footer,
  onOpenMenu,
  children,
}: BubbleFrameProps) {
  const appearance = BUBBLE_APPEARANCES[variant]
  return (
    <View style={styles.row}>
      <Bubble variant={variant} testID={`${variant}-bubble`} style={hasMedia && styles.mediaBubble}>
        {senderLabel && (
          <View style={styles.line}>
            {senderLabel.icon && (
              <Icon icon={senderLabel.icon} size={13} color={appearance.labelColor} />
            )}
            <Text
              variant="caption"
              weight="medium"
              color={appearance.labelColor}
              style={styles.label}
            >
              {senderLabel.text}
            </Text>
          </View>
        )}
        {children}
        <View style={[styles.line, styles.metadata]}>
          {isEdited && (
            <Text variant="caption" color={appearance.secondaryColor}>
              Edited
            </Text>
          )}
          {/* VoiceOver offers the custom actions of a View, but not those of a Text. */}
          <View
            accessible
            role="group"
            aria-label={`From ${senderName} at ${formatTime(timestamp)}`}
            accessibilityActions={onOpenMenu && MENU_ACTIONS}
            onAccessibilityAction={onOpenMenu}
          >
            <Text variant="caption" color={appearance.secondaryColor} isNumeric>
              {formatTime(timestamp)}
            </Text>
          </View>
          {delivery && <DeliveryIndicator delivery={delivery} />}
        </View>
      </Bubble>
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  mediaBubble: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  metadata: { alignSelf: 'flex-end' },
})
