import { StyleSheet, View } from 'react-native'

import { QueryFallback, type QueryFallbackProps } from '@/components/common/QueryFallback'
import { SkeletonBlock } from '@/components/ui/Skeleton'
import { StackHeader } from '@/components/ui/StackHeader'
import { MessageListSkeleton } from '@/features/messages/MessageListSkeleton'
import { radius, spacing } from '@/theme/tokens'

import { ConversationView } from './ConversationView'

/** While loading, it reserves the space of the toolbar and the composer. */
export function ConversationFallback({ query }: Pick<QueryFallbackProps, 'query'>) {
  return (
    <ConversationView
      header={<StackHeader title="Chat" />}
      toolbar={
        query.isFetching && (
          <View style={styles.toolbar}>
            <SkeletonBlock width="38%" height={34} borderRadius={radius.control} />
            <SkeletonBlock width="26%" height={34} borderRadius={radius.control} />
          </View>
        )
      }
      messages={<QueryFallback query={query} skeleton={<MessageListSkeleton />} />}
      footer={query.isFetching && <SkeletonBlock height={54} borderRadius={radius.sheet} />}
    />
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingBottom: 10 },
})
