import { Pressable, StyleSheet, View } from 'react-native'

import type { TemplateResponse } from '@/api/generated'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { removeFormatting } from '@/features/messages/text-formatting'
import { useTheme } from '@/theme/theme-context'
import { spacing } from '@/theme/tokens'

import { formatIdentifier, formatLanguage, UNSUPPORTED_REASON_TEXTS } from './template-labels'

interface TemplateRowProps {
  template: TemplateResponse
  onSelect: (template: TemplateResponse) => void
}

export function TemplateRow({ template, onSelect }: TemplateRowProps) {
  const { colors } = useTheme()
  const name = formatIdentifier(template.name)
  const language = formatLanguage(template.language)
  const disabledReason =
    template.unsupported_reason && UNSUPPORTED_REASON_TEXTS[template.unsupported_reason]

  const body = removeFormatting(template.body)
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${language}, ${disabledReason ?? body}`}
      disabled={disabledReason !== null}
      onPress={() => onSelect(template)}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceFill }]}
    >
      <View style={styles.titleLine}>
        <Text
          variant="rowTitle"
          color={disabledReason ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.title}
        >
          {name}
        </Text>
        <Tag label={language} />
      </View>
      <Text variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
        {body}
      </Text>
      {disabledReason && (
        <Text variant="caption" weight="medium" color="warning">
          {disabledReason}
        </Text>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
})
