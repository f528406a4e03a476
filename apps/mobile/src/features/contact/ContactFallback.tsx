import { StyleSheet } from 'react-native'

import { QueryFallback, type QueryFallbackProps } from '@/components/common/QueryFallback'
import { StackScreen } from '@/components/common/StackScreen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { radius, spacing } from '@/theme/tokens'

export function ContactFallback({ query }: Pick<QueryFallbackProps, 'query'>) {
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={80} height={80} borderRadius={40} alignSelf="center" />
      <SkeletonBlock width={140} height={22} alignSelf="center" />
      <SkeletonBlock height={152} borderRadius={radius.group} />
      <SkeletonBlock height={112} borderRadius={radius.group} />
    </Skeleton>
  )
  return (
    <StackScreen title="Contact">
      <QueryFallback query={query} skeleton={skeleton} />
    </StackScreen>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
