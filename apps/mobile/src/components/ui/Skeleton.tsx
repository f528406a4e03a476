import { type PropsWithChildren, useEffect } from 'react'
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

/** Pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity])
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
      {children}
    </Animated.View>
  )
}

interface SkeletonBlockProps {
  width?: DimensionValue
  height: number
  borderRadius?: number
  alignSelf?: ViewStyle['alignSelf']
}

export function SkeletonBlock({ borderRadius = radius.tag, ...style }: SkeletonBlockProps) {
  const { colors } = useTheme()
  return <View style={[style, { borderRadius, backgroundColor: colors.skeletonFill }]} />
}

/** The outline of titled groups or labeled fields. */
export function SkeletonGroups({ heights }: { heights: number[] }) {
  return (
    <Skeleton style={styles.groups}>
      {heights.map((height, index) => (
        <View key={index} style={styles.group}>
          <SkeletonBlock width={96} height={14} />
          <SkeletonBlock height={height} borderRadius={radius.group} />
        </View>
      ))}
    </Skeleton>
  )
}

interface SkeletonRowsProps {
  rowCount: number
  hasAvatar?: boolean
}

export function SkeletonRows({ rowCount, hasAvatar = true }: SkeletonRowsProps) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && <SkeletonBlock width={44} height={44} borderRadius={22} />}
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="80%" height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
