import CircleCheck from 'lucide-react-native/icons/circle-check'
import Inbox from 'lucide-react-native/icons/inbox'
import ListFilter from 'lucide-react-native/icons/list-filter'
import SearchX from 'lucide-react-native/icons/search-x'

import { EmptyState } from '@/components/ui/EmptyState'
import { SetupChecklistContainer } from '@/features/onboarding/SetupChecklistContainer'

import { hasActiveFilter, type InboxFilters } from './inbox-filters'

interface InboxEmptyStateProps {
  filters: InboxFilters
  onClearFilters: () => void
}

export function InboxEmptyState({ filters, onClearFilters }: InboxEmptyStateProps) {
  const { search_query: searchQuery, ...chipFilters } = filters

  if (searchQuery && hasActiveFilter(chipFilters)) {
    return (
      <EmptyState
        icon={SearchX}
        message={`No results for “${searchQuery}” with these filters.`}
        action={{ label: 'Search all chats', onPress: onClearFilters }}
      />
    )
  }
  if (searchQuery) {
    return (
      <EmptyState
        icon={SearchX}
        message={`No results for “${searchQuery}”. Try another name, number or word.`}
      />
    )
  }
  if (!hasActiveFilter(chipFilters)) {
    return (
      <>
        <EmptyState icon={Inbox} message="No conversations yet — messages will appear here." />
        <SetupChecklistContainer />
      </>
    )
  }
  const action = { label: 'Show all chats', onPress: onClearFilters }
  if (hasActiveFilter({ ...chipFilters, awaiting_reply: false })) {
    return <EmptyState icon={ListFilter} message="No chats match these filters." action={action} />
  }
  return <EmptyState icon={CircleCheck} message="No one is waiting for a reply." action={action} />
}
