import { useRef, useState } from 'react'
import type { TextInput } from 'react-native'

import type { TemplateResponse } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { describeExcessLength } from '@/lib/text-length'

import { listTemplateFields, type TemplateField } from './template-fields'
import type { VariableValues } from './template-rendering'
import { TemplatePreview } from './TemplatePreview'

export interface TemplateFormProps {
  template: TemplateResponse
  values: VariableValues
  previewLabel?: string
  isSending: boolean
  error?: string | null
  onChangeValue: (key: string, value: string) => void
  onSend: () => void
}

export function TemplateForm({
  template,
  values,
  previewLabel = 'Preview',
  isSending,
  error,
  onChangeValue,
  onSend,
}: TemplateFormProps) {
  const inputRefs = useRef<(TextInput | null)[]>([])
  const [blurredKeys, setBlurredKeys] = useState(new Set<string>())
  const fields = listTemplateFields(template, values)
  const invalidField = fields.find((field) => field.isEmpty || field.excessLength > 0)

  function getFieldError({ key, isEmpty, excessLength }: TemplateField): string | null {
    if (isEmpty) return blurredKeys.has(key) ? 'Fill this in to send' : null
    return describeExcessLength(excessLength, 'send')
  }

  return (
    <>
      {fields.map((field, index) => (
        <TextField
          key={field.key}
          ref={(input) => void (inputRefs.current[index] = input)}
          label={field.label}
          value={field.value}
          placeholder={field.example ? `For example: ${field.example}` : undefined}
          error={getFieldError(field)}
          returnKeyType={field === fields.at(-1) ? 'done' : 'next'}
          submitBehavior={field === fields.at(-1) ? 'blurAndSubmit' : 'submit'}
          onChangeText={(value) => onChangeValue(field.key, value)}
          onBlur={() => setBlurredKeys((keys) => new Set(keys).add(field.key))}
          onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
        />
      ))}
      <TemplatePreview label={previewLabel} sections={template.sections} values={values} />
      <ErrorText message={error} />
      <Button
        label="Send"
        isDisabled={invalidField !== undefined}
        isLoading={isSending}
        onPress={onSend}
      />
      {invalidField && !getFieldError(invalidField) && (
        <Text variant="caption" color="textSecondary" isCentered>
          Fill in every field to send.
        </Text>
      )}
    </>
  )
}
