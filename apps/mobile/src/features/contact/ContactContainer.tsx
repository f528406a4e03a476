import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import type { ConversationPeriodResponse } from '@/api/generated'
import { QueryFallback } from '@/components/common/QueryFallback'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { listPageItems } from '@/lib/query/pagination'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { getContactQuery, getPeriodsQuery } from './contact-queries'
import { ContactFallback } from './ContactFallback'
import { ContactView } from './ContactView'
import { PeriodRow } from './PeriodRow'

function openPeriod(period: ConversationPeriodResponse): void {
  // Returns to the chat under this screen instead of stacking a second copy of it.
  router.dismissTo({
    pathname: '/conversations/[conversationId]',
    params: {
      conversationId: period.conversation_id,
      messageId: period.first_message_id ?? undefined,
    },
  })
}

export function ContactContainer({ contactId }: { contactId: string }) {
  const contactQuery = useQuery(getContactQuery(contactId))
  const periodsQuery = useInfiniteQuery(getPeriodsQuery(contactId))

  useRealtimeEvents((event) => {
    if (event.type !== 'conversation.updated' || event.conversation.contact_id !== contactId) return
    void contactQuery.refetch()
    void periodsQuery.refetch()
  })

  if (!contactQuery.data) return <ContactFallback query={contactQuery} />
  const isPageMissing =
    !periodsQuery.data ||
    periodsQuery.isFetchingNextPage ||
    periodsQuery.isFetchNextPageError ||
    (periodsQuery.hasNextPage && periodsQuery.isPaused)
  return (
    <ContactView
      contact={contactQuery.data}
      onEdit={() =>
        router.navigate({ pathname: '/contacts/[contactId]/edit', params: { contactId } })
      }
    >
      <ListGroup title="Conversations">
        {listPageItems(periodsQuery.data?.pages ?? []).map((period) => (
          <PeriodRow key={period.id} period={period} onPress={() => openPeriod(period)} />
        ))}
        {isPageMissing && (
          <QueryFallback
            query={periodsQuery}
            skeleton={<SkeletonRows rowCount={1} hasAvatar={false} />}
          />
        )}
        {!isPageMissing && periodsQuery.hasNextPage && (
          <ListRow title="Show older" color="unread" onPress={periodsQuery.fetchNextPage} />
        )}
      </ListGroup>
    </ContactView>
  )
}
