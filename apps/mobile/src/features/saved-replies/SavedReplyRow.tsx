import type { SavedReplyResponse } from '@/api/generated'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'

const MAX_PREVIEW_LENGTH = 80

interface SavedReplyRowProps extends Pick<ListRowProps, 'hasChevron' | 'onPress'> {
  savedReply: SavedReplyResponse
}

export function SavedReplyRow({ savedReply, ...rowProps }: SavedReplyRowProps) {
  const characters = [...savedReply.body.replace(/\s+/g, ' ')]
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('')
  return (
    <ListRow
      {...rowProps}
      title={`/${savedReply.shortcut}`}
      subtitle={characters.length > MAX_PREVIEW_LENGTH ? `${preview.trimEnd()}…` : preview}
    />
  )
}
