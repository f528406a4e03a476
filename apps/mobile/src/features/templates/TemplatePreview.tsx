import { StyleSheet, View } from 'react-native'

import type { TemplateSection } from '@/api/generated'
import { Text } from '@/components/ui/Text'
import { BUBBLE_APPEARANCES, BubbleAppearanceContext } from '@/features/messages/bubble-appearance'
import { MessageText } from '@/features/messages/MessageText'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { renderSection, type VariableValues } from './template-rendering'

interface SectionProps {
  section: TemplateSection
  values: VariableValues
}

function SectionText({ section, values }: SectionProps) {
  const text = renderSection(section, values)
  if (section.kind === 'body') {
    return (
      <BubbleAppearanceContext value={BUBBLE_APPEARANCES.agent}>
        <MessageText text={text} />
      </BubbleAppearanceContext>
    )
  }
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
        <View
          accessible
          testID="template-preview"
          style={[styles.bubble, { backgroundColor: colors.inverseFill }]}
        >
          {sections.map((section, index) => (
            <SectionPreview key={index} section={section} values={values} />
          ))}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
  frame: { padding: spacing.md, borderRadius: radius.group },
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.group,
    borderBottomRightRadius: radius.tag,
  },
  button: { paddingTop: 6, borderTopWidth: StyleSheet.hairlineWidth },
})
