/** Omits https, the default; an http origin keeps its scheme. */
export function formatOrigin(origin: string): string {
  return origin.replace(/^https:\/\//, '')
}
