import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'

import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { StackHeader } from '@/components/ui/StackHeader'
import { radius, spacing } from '@/theme/tokens'

/** The contact screens while the contact has not loaded. */
export function ContactFallback({ query }: Pick<ComponentProps<typeof QueryFallback>, 'query'>) {
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={80} height={80} borderRadius={40} alignSelf="center" />
      <SkeletonBlock width={140} height={22} alignSelf="center" />
      <SkeletonBlock height={152} borderRadius={radius.group} />
      <SkeletonBlock height={112} borderRadius={radius.group} />
    </Skeleton>
  )
  return (
    <Screen>
      <StackHeader title="Contact" />
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
