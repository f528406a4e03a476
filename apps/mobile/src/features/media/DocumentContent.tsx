import type { MediaResponse } from '@/api/generated'
import { Touchable } from '@/components/ui/Touchable'

import { describeFile, FileTile } from './FileTile'
import { useFileAction } from './use-file-action'

export function DocumentContent({ media }: { media: MediaResponse }) {
  const openAction = useFileAction(media, 'openFile')
  const description = describeFile(media.file_name, media.size_bytes)
  return (
    <Touchable
      aria-label={`Open ${media.file_name}, ${description}`}
      aria-busy={openAction.isPending}
      disabled={openAction.isPending}
      onPress={() => openAction.mutate()}
    >
      <FileTile title={media.file_name} subtitle={description} isLoading={openAction.isPending} />
    </Touchable>
  )
}
