import { useState } from 'react'

const TOKEN_PATTERNS = { '/': /(?<!\S)\/([^\s/]*)$/, '@': /(?<![^\s(])@([^\s@]*)$/ }

/** Completes the word before the cursor when it starts with `trigger`. */
export function useAutocomplete(
  trigger: keyof typeof TOKEN_PATTERNS,
  text: string,
  onChangeText: (text: string) => void,
) {
  const [cursorIndex, setCursorIndex] = useState(Infinity)
  const match = TOKEN_PATTERNS[trigger].exec(text.slice(0, cursorIndex))

  function replaceToken(replacement: string): void {
    if (!match) return
    onChangeText(text.slice(0, match.index) + replacement + text.slice(cursorIndex))
    setCursorIndex(Infinity)
  }

  return { searchQuery: match?.[1] ?? null, replaceToken, setCursorIndex }
}
