import { StyleSheet, View, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import {
  BUBBLE_APPEARANCES,
  BubbleAppearanceContext,
  type BubbleVariant,
} from './bubble-appearance'

/** The shape, side and colors of a message, in a conversation or a preview. */
export function Bubble({ variant, style, ...props }: ViewProps & { variant: BubbleVariant }) {
  const { colors, getTint } = useTheme()
  const appearance = BUBBLE_APPEARANCES[variant]
  const { fill, isTinted } = appearance
  return (
    <BubbleAppearanceContext value={appearance}>
      <View
        {...props}
        style={[
          styles.bubble,
          variant === 'customer' ? styles.incoming : styles.outgoing,
          { backgroundColor: isTinted ? getTint(fill) : colors[fill] },
          style,
        ]}
      />
    </BubbleAppearanceContext>
  )
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.group,
  },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: radius.tag },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: radius.tag },
})
