import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { spacing } from '@/theme/tokens'

const ROW_COUNT = 6

export function TemplateListSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width="60%" height={12} />
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
})
