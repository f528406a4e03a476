import { Image, Play } from 'lucide-preact'
import { useEffect, useState } from 'preact/hooks'

import type { WidgetApi } from '../api/client'
import type { MediaResponse } from '../api/generated'
import { isOnline } from '../lib/browser-state'
import { MediaViewer } from './MediaViewer'
import { useObjectUrl } from './use-object-url'

/** The thumbnail of a photo or video, which opens the viewer. */
export function VisualAttachment({ api, media }: { api: WidgetApi; media: MediaResponse }) {
  const [thumbnail, setThumbnail] = useState<Blob>()
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  const thumbnailUrl = useObjectUrl(thumbnail)
  const isVideo = media.mime.startsWith('video/')
  const shouldLoadThumbnail = isOnline.value && !thumbnail

  useEffect(() => {
    if (!shouldLoadThumbnail) return
    // After a failure the placeholder remains, and still opens the viewer.
    api.downloadThumbnail(media.id).then(setThumbnail, (error) => {
      console.warn(`Baton widget: cannot load the thumbnail of media_id=${media.id}`, error)
    })
  }, [api, media.id, shouldLoadThumbnail])

  return (
    <>
      <button
        className="thumbnail"
        style={{ aspectRatio: `${media.width ?? 4} / ${media.height ?? 3}` }}
        aria-label={`${isVideo ? 'Play video' : 'View photo'} ${media.file_name}`}
        onClick={() => setIsViewerOpen(true)}
      >
        {thumbnailUrl ? <img src={thumbnailUrl} alt="" /> : <Image />}
        {isVideo && (
          <span className="play-icon">
            <Play size={20} />
          </span>
        )}
      </button>
      {isViewerOpen && (
        <MediaViewer
          api={api}
          media={media}
          isVideo={isVideo}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  )
}
