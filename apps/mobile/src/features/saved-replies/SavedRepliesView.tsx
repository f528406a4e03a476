import SquareSlash from 'lucide-react-native/icons/square-slash'

import type { SavedReplyResponse } from '@/api/generated'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListGroup } from '@/components/ui/ListGroup'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'

import { SavedReplyRow } from './SavedReplyRow'

interface SavedRepliesViewProps {
  savedReplies: SavedReplyResponse[]
  onAdd: () => void
  onOpen: (savedReplyId: string) => void
}

export function SavedRepliesView({ savedReplies, onAdd, onOpen }: SavedRepliesViewProps) {
  if (savedReplies.length === 0) {
    return (
      <EmptyState
        icon={SquareSlash}
        message="Save the answers you send often. Then type / in a chat to use one."
        action={{ label: 'New saved reply', onPress: onAdd }}
      />
    )
  }
  return (
    <ScreenScrollView>
      <ListGroup footer="Type / in a chat to use one. Your team shares this list.">
        {savedReplies.map((savedReply) => (
          <SavedReplyRow
            key={savedReply.id}
            savedReply={savedReply}
            hasChevron
            onPress={() => onOpen(savedReply.id)}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  )
}
