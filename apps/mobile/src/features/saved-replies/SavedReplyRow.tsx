import type { SavedReplyResponse } from '@/api/generated'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'

interface SavedReplyRowProps extends Pick<ListRowProps, 'hasChevron' | 'onPress'> {
  savedReply: SavedReplyResponse
}

export function SavedReplyRow({ savedReply, ...rowProps }: SavedReplyRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={`/${savedReply.shortcut}`}
      subtitle={savedReply.body.replace(/\s+/g, ' ')}
      subtitleLineCount={1}
    />
  )
}
