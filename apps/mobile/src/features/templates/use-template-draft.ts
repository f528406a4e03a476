import { useState } from 'react'

import type { TemplateResponse } from '@/api/generated'

import type { VariableValues } from './template-rendering'

export interface TemplateDraft {
  template: TemplateResponse | null
  values: VariableValues
  /** Whether any template has a typed value, including one that is no longer selected. */
  hasInput: boolean
  selectTemplate: (template: TemplateResponse | null) => void
  setValue: (key: string, value: string) => void
}

/** Keeps values by template name, so that they persist across step and language changes. */
export function useTemplateDraft(): TemplateDraft {
  const [template, selectTemplate] = useState<TemplateResponse | null>(null)
  const [valuesByName, setValuesByName] = useState(new Map<string, VariableValues>())
  const name = template?.name ?? ''

  return {
    template,
    values: valuesByName.get(name) ?? {},
    hasInput: [...valuesByName.values()].some((values) => Object.values(values).some(Boolean)),
    selectTemplate,
    setValue: (key, value) =>
      setValuesByName((current) =>
        new Map(current).set(name, { ...current.get(name), [key]: value }),
      ),
  }
}
