import { StyleSheet } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { radius, spacing } from '@/theme/tokens'

export function MessageListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width="60%" height={56} borderRadius={radius.group} />
      <SkeletonBlock width="75%" height={88} borderRadius={radius.group} alignSelf="flex-end" />
      <SkeletonBlock width="70%" height={72} borderRadius={radius.group} />
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
})
