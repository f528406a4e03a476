import type { SendMessageRequest, TemplateResponse, TemplateSection } from '@/api/generated'

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g

/** The typed text of each variable, by its `key`. */
export type VariableValues = Record<string, string>

export type TemplateMessage = Omit<SendMessageRequest, 'id'>

/** WhatsApp refuses a value with a newline, a tab or more than 4 consecutive spaces. */
export function normalizeValue(value = ''): string {
  return value.replace(/\s+/g, ' ').trim()
}

/** An empty variable keeps its placeholder. */
export function renderSection(section: TemplateSection, values: VariableValues): string {
  return section.text.replace(PLACEHOLDER_PATTERN, (placeholder, variableName: string) => {
    const variable = section.variables.find(({ name }) => name === variableName)
    return normalizeValue(variable && values[variable.key]) || placeholder
  })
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
