import { useState } from 'react'

import { ClaimConflictSheet } from '@/features/conversation/ClaimConflictSheet'
import { useAccount } from '@/features/session/account-context'
import { useIsOnline } from '@/lib/connectivity'
import { openConversation } from '@/lib/navigation'
import { useDebouncedValue } from '@/lib/use-debounced-value'

import { ConversationListContainer } from './ConversationListContainer'
import { FilterBar } from './FilterBar'
import type { InboxFilters } from './inbox-filters'
import { InboxSearchField } from './InboxSearchField'
import { InboxView } from './InboxView'
import { useUndoableClaim, useUndoableClose } from './use-row-actions'

const SEARCH_DEBOUNCE_MS = 300

export function InboxContainer() {
  const { workspace } = useAccount()
  const isOnline = useIsOnline()
  const [filters, setFilters] = useState<InboxFilters>({})
  const [searchText, setSearchText] = useState('')
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS)
  const claim = useUndoableClaim()
  const closeConversation = useUndoableClose()

  return (
    <InboxView
      workspaceName={workspace.name}
      searchField={
        <InboxSearchField value={searchText} isOnline={isOnline} onChangeText={setSearchText} />
      }
      filterBar={<FilterBar filters={filters} onChange={setFilters} />}
    >
      <ConversationListContainer
        filters={isOnline && searchQuery ? { ...filters, search_query: searchQuery } : filters}
        onClearFilters={() => setFilters({})}
        onOpen={openConversation}
        onClaim={claim.requestClaim}
        onClose={closeConversation}
      />
      <ClaimConflictSheet claim={claim} />
    </InboxView>
  )
}
