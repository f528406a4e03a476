import type { LucideIcon } from 'lucide-react-native'
import { type PropsWithChildren, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { type ColorName, spacing, springConfig } from '@/theme/tokens'

const ACTION_WIDTH = 104
const TRIGGER_DISTANCE = 80
// A smaller offset would start a swipe during a slightly diagonal scroll.
const DRAG_OFFSET = 20

export interface SwipeAction {
  label: string
  icon: LucideIcon
  color: ColorName
  onTrigger: () => void
}

interface SwipeableRowProps extends PropsWithChildren {
  /** Revealed and triggered by a swipe to the right. */
  leftAction: SwipeAction | null
  rightAction: SwipeAction | null
  onSwipingChange: (isSwiping: boolean) => void
}

function ActionPanel({ label, icon, color }: SwipeAction) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[color] }]}>
      <Icon icon={icon} color="textInverse" />
      <Text variant="label" color="textInverse">
        {label}
      </Text>
    </View>
  )
}

/** Runs an action on release. The row never stays open, so a recycled row has no stale offset. */
export function SwipeableRow({
  leftAction,
  rightAction,
  onSwipingChange,
  children,
}: SwipeableRowProps) {
  const swipeable = useRef<SwipeableMethods>(null)

  function triggerAction(direction: SwipeDirection): void {
    swipeable.current?.close()
    const action = direction === SwipeDirection.RIGHT ? leftAction : rightAction
    action?.onTrigger()
  }

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      dragOffsetFromLeftEdge={DRAG_OFFSET}
      dragOffsetFromRightEdge={DRAG_OFFSET}
      overshootLeft={false}
      overshootRight={false}
      animationOptions={springConfig}
      renderLeftActions={() => leftAction && <ActionPanel {...leftAction} />}
      renderRightActions={() => rightAction && <ActionPanel {...rightAction} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={triggerAction}
      onSwipeableClose={() => onSwipingChange(false)}
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  panel: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
})
