import Phone from 'lucide-react-native/icons/phone'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

// The caption shares the header's width with the contact's name.
const MAX_CAPTION_FONT_SCALE = 1.3
const APPEARANCES = {
  available: { icon: Phone, color: 'text', caption: null },
  active: { icon: PhoneCall, color: 'whatsapp', caption: 'On a call' },
  no_phone: { icon: Phone, color: 'textDisabled', caption: 'No number' },
  not_configured: { icon: Phone, color: 'textDisabled', caption: 'Not set up' },
} as const

export type CallAvailability = keyof typeof APPEARANCES

interface CallButtonProps {
  availability: CallAvailability
  onPress: () => void
}

export function CallButton({ availability, onPress }: CallButtonProps) {
  const { icon, color, caption } = APPEARANCES[availability]
  const isDisabled = availability === 'no_phone' || availability === 'not_configured'
  return (
    <Touchable
      aria-label={caption ? `Call: ${caption}` : 'Call'}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size={caption ? 18 : 22} color={color} />
      {caption && (
        <Text
          variant="caption"
          color={isDisabled ? 'textSecondary' : color}
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
})
