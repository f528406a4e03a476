import type { TemplateResponse, TemplateSection } from '@/api/generated'
import { countCharacters } from '@/lib/text-length'

import { formatVariableLabel } from './template-labels'
import { normalizeValue, renderSection, type VariableValues } from './template-rendering'

const MAX_VARIABLE_LENGTH = 1024

export interface TemplateField {
  key: string
  label: string
  example: string | null
  value: string
  isEmpty: boolean
  /** The number of characters to remove before the template can be sent. */
  excessLength: number
}

function listSectionFields(section: TemplateSection, values: VariableValues): TemplateField[] {
  const getValueLength = (key: string) => countCharacters(normalizeValue(values[key]))
  const longestLength = Math.max(...section.variables.map(({ key }) => getValueLength(key)))
  const sectionExcess =
    countCharacters(renderSection(section, values)) - (section.max_length ?? Infinity)

  return section.variables.map((variable) => {
    const length = getValueLength(variable.key)
    return {
      key: variable.key,
      label: formatVariableLabel(section, variable),
      example: variable.example,
      value: values[variable.key] ?? '',
      isEmpty: length === 0,
      // The longest value reports the excess of the whole section.
      excessLength: Math.max(
        0,
        length - MAX_VARIABLE_LENGTH,
        length === longestLength ? sectionExcess : 0,
      ),
    }
  })
}

export function listTemplateFields(
  template: TemplateResponse,
  values: VariableValues,
): TemplateField[] {
  return template.sections.flatMap((section) => listSectionFields(section, values))
}
