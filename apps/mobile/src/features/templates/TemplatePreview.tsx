import { StyleSheet, View } from 'react-native'

import type { TemplateSection } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { Bubble } from '@/features/messages/Bubble'
import { FormattedText } from '@/features/messages/MessageText'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { renderSection, renderSectionSpans, type VariableValues } from './template-rendering'

interface SectionProps {
  section: TemplateSection
  values: VariableValues
}

function SectionText({ section, values }: SectionProps) {
  if (section.kind === 'body') return <FormattedText spans={renderSectionSpans(section, values)} />
  const text = renderSection(section, values)
  if (section.kind === 'header') {
    return (
      <Text color="textInverse" weight="semibold">
        {text}
      </Text>
    )
  }
  return (
    <Text variant="caption" color="textInverseSecondary" isCentered={section.button_label !== null}>
      {text}
    </Text>
  )
}

function SectionPreview({ section, values }: SectionProps) {
  const { colors } = useTheme()
  if (section.button_label === null) return <SectionText section={section} values={values} />
  return (
    <View style={[styles.button, { borderColor: colors.textInverseSecondary }]}>
      <Text variant="label" color="textInverse" isCentered>
        {section.button_label}
      </Text>
      {section.text !== '' && <SectionText section={section} values={values} />}
    </View>
  )
}

interface TemplatePreviewProps {
  label: string
  sections: TemplateSection[]
  values: VariableValues
}

export function TemplatePreview({ label, sections, values }: TemplatePreviewProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.preview}>
      <Text variant="label">{label}</Text>
      <View style={[styles.frame, { backgroundColor: colors.background }]}>
        <Bubble variant="agent" accessible testID="template-preview" style={styles.bubble}>
          {sections.map((section, index) => (
            <SectionPreview key={index} section={section} values={values} />
          ))}
        </Bubble>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
  frame: { padding: spacing.md, borderRadius: radius.group },
  bubble: { gap: 6 },
  button: { paddingTop: 6, borderTopWidth: StyleSheet.hairlineWidth },
})
