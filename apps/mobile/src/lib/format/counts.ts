export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count)
}

/** `noun` is singular and takes a regular plural: "1 chat", "1,204 chats". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`
}
