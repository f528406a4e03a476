import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'

import { ListRow } from '@/components/ui/ListRow'
import { SuggestionList } from '@/features/composer/SuggestionList'

import { getSavedRepliesQuery } from './saved-reply-cache'
import { fillSavedReply, searchSavedReplies } from './saved-reply-text'
import { SavedReplyRow } from './SavedReplyRow'

const MAX_SUGGESTION_COUNT = 20

interface SavedReplySuggestionsProps {
  searchQuery: string
  contactName: string
  onSelect: (text: string) => void
}

export function SavedReplySuggestions({
  searchQuery,
  contactName,
  onSelect,
}: SavedReplySuggestionsProps) {
  const { data } = useQuery(getSavedRepliesQuery())
  if (!data) return null
  const suggestions = searchSavedReplies(data.items, searchQuery)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((savedReply) => ({ ...savedReply, body: fillSavedReply(savedReply.body, contactName) }))
  return (
    <SuggestionList label="Saved replies">
      {suggestions.map((savedReply) => (
        <SavedReplyRow
          key={savedReply.id}
          savedReply={savedReply}
          onPress={() => onSelect(savedReply.body)}
        />
      ))}
      {suggestions.length === 0 && (
        <ListRow
          title="New saved reply"
          subtitle={data.items.length === 0 ? 'Your team has none yet' : 'None matches this word'}
          icon={Plus}
          onPress={() => router.navigate('/settings/saved-reply')}
        />
      )}
    </SuggestionList>
  )
}
