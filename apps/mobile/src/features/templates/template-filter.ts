import type { TemplateResponse } from '@/api/generated'
import { foldSearchText } from '@/lib/format/search-text'

export interface TemplateFilter {
  searchQuery: string
  /** Null matches every language. */
  language: string | null
}

/** Matches each word of the query against the name and the text, ignoring case and accents. */
export function filterTemplates(
  templates: TemplateResponse[],
  { searchQuery, language }: TemplateFilter,
): TemplateResponse[] {
  const words = foldSearchText(searchQuery).split(/\s+/)
  return templates
    .filter((template) => language === null || template.language === language)
    .filter(({ name, sections }) => {
      const searchText = foldSearchText([name, ...sections.map(({ text }) => text)].join(' '))
      return words.every((word) => searchText.includes(word))
    })
}

export function listLanguages(templates: TemplateResponse[]): string[] {
  return [...new Set(templates.map((template) => template.language))].sort()
}
