import { Download, LoaderCircle } from 'lucide-preact'

import type { WidgetApi } from '../api/client'
import type { MediaResponse } from '../api/generated'
import { FileSummary } from './FileSummary'
import { useRequest } from './use-request'

// Safari reads the URL after the visitor confirms the download.
const DOWNLOAD_URL_LIFETIME_MS = 60_000

export function DocumentAttachment({ api, media }: { api: WidgetApi; media: MediaResponse }) {
  const { isLoading, failure, runRequest } = useRequest()

  async function saveDocument(): Promise<void> {
    const href = URL.createObjectURL(await api.downloadMedia(media.id))
    Object.assign(document.createElement('a'), { href, download: media.file_name }).click()
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS)
  }

  return (
    <>
      <button
        className="document"
        aria-label={`Download ${media.file_name}`}
        aria-busy={isLoading}
        onClick={() => runRequest(saveDocument)}
      >
        <FileSummary name={media.file_name} sizeBytes={media.size_bytes} />
        {isLoading ? <LoaderCircle size={18} class="spinner" /> : <Download size={18} />}
      </button>
      {failure && (
        <p className="caption" role="alert">
          Not downloaded. {failure.text}
        </p>
      )}
    </>
  )
}
