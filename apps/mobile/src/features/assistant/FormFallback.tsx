import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'

import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { StackHeader } from '@/components/ui/StackHeader'
import { radius, spacing } from '@/theme/tokens'

const BLOCK_HEIGHTS = [56, 200, 96]

interface FormFallbackProps extends Pick<ComponentProps<typeof QueryFallback>, 'query'> {
  title: string
}

export function FormFallback({ title, query }: FormFallbackProps) {
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton style={styles.skeleton}>
            {BLOCK_HEIGHTS.map((height) => (
              <SkeletonBlock key={height} height={height} borderRadius={radius.group} />
            ))}
          </Skeleton>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.lg },
})
