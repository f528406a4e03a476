import { FileText } from 'lucide-preact'

import { formatFileSize } from '../lib/format'
import { useObjectUrl } from './use-object-url'

interface FileSummaryProps {
  name: string
  sizeBytes: number
  /** A photo replaces the icon. */
  content?: Blob
}

export function FileSummary({ name, sizeBytes, content }: FileSummaryProps) {
  const photoUrl = useObjectUrl(content?.type.startsWith('image/') ? content : undefined)
  return (
    <span className="file-summary">
      <span className="file-icon">
        {photoUrl ? <img src={photoUrl} alt="" /> : <FileText size={20} />}
      </span>
      <span className="labels">
        <b>{name}</b>
        <span className="caption">{formatFileSize(sizeBytes)}</span>
      </span>
    </span>
  )
}
