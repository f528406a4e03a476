/** Pads a UTC timestamp to microseconds, which the server omits when they are zero. */
function normalizeTimestamp(timestamp: string): string {
  const [seconds, fraction = ''] = timestamp.replace('Z', '').split('.')
  return `${seconds}.${fraction.padEnd(6, '0')}`
}

/** Orders server timestamps. `Date` would discard the microseconds that separate two messages. */
export function compareTimestamps(first: string, second: string): number {
  const firstText = normalizeTimestamp(first)
  const secondText = normalizeTimestamp(second)
  if (firstText === secondText) return 0
  return firstText < secondText ? -1 : 1
}
