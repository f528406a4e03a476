const KILOBYTE = 1024
export const MEGABYTE = 1024 * KILOBYTE

/** Rounds up, so that a file over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)}\u00a0KB`
  return `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10}\u00a0MB`
}

/** Returns the extension in lower case without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? ''
}
