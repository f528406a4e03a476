import { useQuery } from '@tanstack/react-query'

import type { MediaResponse } from '@/api/generated'
import { useSessionStore } from '@/features/session/session-store'
import type { FileSource, RemoteFile } from '@/lib/services/file-services'
import { useServices } from '@/lib/services/services-context'

function useAuthorizedSource(path: string): FileSource {
  const { apiUrl } = useServices()
  const token = useSessionStore((state) => state.token)
  return { uri: `${apiUrl}${path}`, headers: { Authorization: `Bearer ${token}` } }
}

export function useOriginalSource(mediaId: string): FileSource {
  return useAuthorizedSource(`/media/${mediaId}`)
}

export function useThumbnailSource(mediaId: string): FileSource {
  return useAuthorizedSource(`/media/${mediaId}/thumbnail`)
}

export function useRemoteFile({ id, file_name, mime }: MediaResponse): RemoteFile {
  return { id, name: file_name, mime, source: useOriginalSource(id) }
}

export function usePlayableSourceQuery(mediaId: string) {
  const { files } = useServices()
  const source = useOriginalSource(mediaId)
  return useQuery({
    queryKey: ['playable-source', mediaId],
    queryFn: () => files.getPlayableSource(source),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  })
}
