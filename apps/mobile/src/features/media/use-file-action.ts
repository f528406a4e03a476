import { useMutation } from '@tanstack/react-query'

import type { MediaResponse } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import { useServices } from '@/lib/services/services-context'

import { useRemoteFile } from './media-sources'

/** Downloads the file and hands it to another app. */
export function useFileAction(media: MediaResponse, action: 'openFile' | 'shareFile') {
  const { files } = useServices()
  const remoteFile = useRemoteFile(media)
  return useMutation({
    mutationFn: () => files[action](remoteFile),
    onError: () => showToast('The file could not be downloaded. Check your connection.'),
  })
}
