import type { TemplateSection, TemplateVariable, UnsupportedTemplateReason } from '@/api/generated'

import languageNames from './language-names.json'

const LANGUAGE_NAMES: Record<string, string> = languageNames

export const UNSUPPORTED_REASON_TEXTS: Record<UnsupportedTemplateReason, string> = {
  authentication: 'Can’t be sent here: it is for sign-in codes',
  media_header: 'Can’t be sent here: it needs a photo, video or file',
  location_header: 'Can’t be sent here: it needs a map location',
  interactive_component: 'Can’t be sent here: it has interactive content',
}

/** Converts a WhatsApp identifier to sentence case: "order_ready" becomes "Order ready". */
export function formatIdentifier(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ')
}

/** Converts "en_GB" to "English (UK)". Hermes has no `Intl.DisplayNames`. */
export function formatLanguage(code: string): string {
  const [language = '', region] = code.split('_')
  const name = LANGUAGE_NAMES[language]
  if (!name) return code
  return region ? `${name} (${region.replace('GB', 'UK')})` : name
}

export function formatVariableLabel(section: TemplateSection, variable: TemplateVariable): string {
  if (section.kind === 'url_button') return `End of the “${section.button_label}” link`
  if (section.kind === 'copy_code_button') return 'Offer code'
  const name = /^\d+$/.test(variable.name) ? `variable ${variable.name}` : variable.name
  return formatIdentifier(section.kind === 'header' ? `header ${name}` : name)
}
