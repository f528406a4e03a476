function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
}

/**
 * Applies to `local` the paragraphs that `remote` added to or removed from `base`. A paragraph that
 * both sides edited is kept in both versions.
 */
export function mergeKnowledge(texts: { base: string; local: string; remote: string }): string {
  const base = splitParagraphs(texts.base)
  const local = splitParagraphs(texts.local)
  const remote = splitParagraphs(texts.remote)
  return [
    ...local.filter((paragraph) => remote.includes(paragraph) || !base.includes(paragraph)),
    ...remote.filter((paragraph) => !base.includes(paragraph) && !local.includes(paragraph)),
  ].join('\n\n')
}
