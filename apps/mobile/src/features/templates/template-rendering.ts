import type { SendMessageRequest, TemplateResponse, TemplateSection } from '@/api/generated'
import { parseFormattedText, type TextSpan } from '@/features/messages/text-formatting'

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g
// A private-use character, which passes through the formatting parser as plain text.
const VARIABLE_DELIMITER = '\uE000'

/** The typed text of each variable, by its `key`. */
export type VariableValues = Record<string, string>

export type TemplateMessage = Omit<SendMessageRequest, 'id'>

/** WhatsApp refuses a value with a newline, a tab or more than 4 consecutive spaces. */
export function normalizeValue(value = ''): string {
  return value.replace(/\s+/g, ' ').trim()
}

/** Puts `delimiter` around each variable. An empty variable keeps its placeholder. */
export function renderSection(
  section: TemplateSection,
  values: VariableValues,
  delimiter = '',
): string {
  return section.text.replace(PLACEHOLDER_PATTERN, (placeholder, variableName: string) => {
    const variable = section.variables.find(({ name }) => name === variableName)
    const text = normalizeValue(variable && values[variable.key]) || placeholder
    return `${delimiter}${text}${delimiter}`
  })
}

/** Formats the section as WhatsApp does, and its variables in bold. */
export function renderSectionSpans(section: TemplateSection, values: VariableValues): TextSpan[] {
  const spans: TextSpan[] = []
  let isVariable = false
  for (const span of parseFormattedText(renderSection(section, values, VARIABLE_DELIMITER))) {
    for (const [index, text] of span.text.split(VARIABLE_DELIMITER).entries()) {
      if (index > 0) isVariable = !isVariable
      spans.push({ text, formats: isVariable ? [...span.formats, 'bold'] : span.formats })
    }
  }
  return spans.filter(({ text }) => text !== '')
}

/** `body` is shown while the message is queued; the server renders the text that it stores. */
export function buildTemplateMessage(
  template: TemplateResponse,
  values: VariableValues,
): TemplateMessage {
  const body = template.sections
    .filter((section) => section.text !== '')
    .map((section) => [section.button_label, renderSection(section, values)])
    .map((parts) => parts.filter(Boolean).join(': '))
    .join('\n\n')
  const variables = Object.fromEntries(
    template.sections
      .flatMap((section) => section.variables)
      .map(({ key }) => [key, normalizeValue(values[key])]),
  )
  return { type: 'template', template_id: template.id, variables, body }
}
