import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { QueryFallback } from '@/components/common/QueryFallback'
import { StackScreen } from '@/components/common/StackScreen'
import { SkeletonRows } from '@/components/ui/Skeleton'

import { getSavedRepliesQuery } from './saved-reply-cache'
import { SavedRepliesView } from './SavedRepliesView'

function openEditor(savedReplyId?: string): void {
  router.navigate({ pathname: '/settings/saved-reply', params: { savedReplyId } })
}

export function SavedRepliesContainer() {
  const savedRepliesQuery = useQuery(getSavedRepliesQuery())
  return (
    <StackScreen title="Saved replies" action={{ label: 'Add', onPress: openEditor }}>
      {savedRepliesQuery.data ? (
        <SavedRepliesView
          savedReplies={savedRepliesQuery.data.items}
          onAdd={openEditor}
          onOpen={openEditor}
        />
      ) : (
        <QueryFallback
          query={savedRepliesQuery}
          skeleton={<SkeletonRows rowCount={5} hasAvatar={false} />}
        />
      )}
    </StackScreen>
  )
}
