import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SkeletonGroups } from '@/components/ui/Skeleton'

import { QueryFallback, type QueryFallbackProps } from './QueryFallback'
import { StackScreen } from './StackScreen'

interface FormFallbackProps extends Pick<QueryFallbackProps, 'query'> {
  title: string
  /** The heights of the form's fields or groups, for its skeleton. */
  groupHeights: number[]
}

/** A form's screen while its stored values have not loaded. */
export function FormFallback({ title, query, groupHeights }: FormFallbackProps) {
  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        <QueryFallback query={query} skeleton={<SkeletonGroups heights={groupHeights} />} />
      </ScreenScrollView>
    </StackScreen>
  )
}
