import { Download, LoaderCircle, X } from 'lucide-preact'
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks'

import type { WidgetApi } from '../api/client'
import type { MediaResponse } from '../api/generated'
import { describeFailure, type Failure } from '../chat/failures'
import { useObjectUrl } from './use-object-url'

interface MediaViewerProps {
  api: WidgetApi
  media: MediaResponse
  isVideo: boolean
  onClose: () => void
}

export function MediaViewer({ api, media, isVideo, onClose }: MediaViewerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null)
  const [content, setContent] = useState<Blob>()
  const [failure, setFailure] = useState<Failure | null>(null)
  const url = useObjectUrl(content)

  useLayoutEffect(() => dialogRef.current?.showModal(), [])

  useEffect(() => {
    if (failure) return
    api.downloadMedia(media.id).then(setContent, (error) => setFailure(describeFailure(error)))
  }, [api, media.id, failure])

  function renderContent() {
    if (failure) {
      return (
        <div className="empty-state" role="alert">
          <p>Not loaded. {failure.text}</p>
          <button className="button" onClick={() => setFailure(null)}>
            Retry
          </button>
        </div>
      )
    }
    if (!url) return <LoaderCircle class="spinner" role="img" aria-label="Loading" />
    if (isVideo) return <video src={url} controls autoPlay playsInline />
    return <img src={url} alt={media.file_name} />
  }

  return (
    <dialog
      ref={dialogRef}
      className="viewer"
      aria-label={media.file_name}
      onClose={onClose}
      // Escape would otherwise also close the panel.
      onKeyDown={(event) => event.stopPropagation()}
    >
      <div className="header">
        <div className="labels">
          <h2>{media.file_name}</h2>
        </div>
        {url && (
          <a className="icon-button" href={url} download={media.file_name} aria-label="Download">
            <Download size={22} />
          </a>
        )}
        <button
          className="icon-button"
          aria-label="Close viewer"
          onClick={() => dialogRef.current?.close()}
        >
          <X size={22} />
        </button>
      </div>
      {renderContent()}
    </dialog>
  )
}
