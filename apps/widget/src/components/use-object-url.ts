import { useEffect, useMemo } from 'preact/hooks'

/** Media needs the visitor's token, so elements get a blob's URL instead of the server's. */
export function useObjectUrl(blob: Blob | undefined): string | undefined {
  const url = useMemo(() => blob && URL.createObjectURL(blob), [blob])
  useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url])
  return url
}
