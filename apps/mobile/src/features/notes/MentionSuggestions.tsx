import type { MemberResponse } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { ListRow } from '@/components/ui/ListRow'
import { SuggestionList } from '@/features/composer/SuggestionList'

interface MentionSuggestionsProps {
  members: MemberResponse[]
  onSelect: (member: MemberResponse) => void
}

export function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps) {
  if (members.length === 0) return null
  return (
    <SuggestionList label="Teammates to mention">
      {members.map((member) => (
        <ListRow
          key={member.id}
          title={member.display_name}
          value={member.online ? 'Online' : undefined}
          leading={<Avatar name={member.display_name} size={30} />}
          onPress={() => onSelect(member)}
        />
      ))}
    </SuggestionList>
  )
}
