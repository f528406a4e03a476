import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { SearchField } from '@/components/ui/SearchField'
import { spacing } from '@/theme/tokens'

import type { TemplateFilter } from './template-filter'
import { formatLanguage } from './template-labels'

interface TemplateFilterBarProps {
  filter: TemplateFilter
  languages: string[]
  onChange: (filter: TemplateFilter) => void
}

export function TemplateFilterBar({ filter, languages, onChange }: TemplateFilterBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          value={filter.searchQuery}
          placeholder="Search templates"
          onChangeText={(searchQuery) => onChange({ ...filter, searchQuery })}
        />
      </View>
      {(languages.length > 1 || filter.language !== null) && (
        <ChipRow>
          {[null, ...languages].map((language) => (
            <Chip
              key={language}
              label={language ? formatLanguage(language) : 'All languages'}
              isSelected={language === filter.language}
              onPress={() => onChange({ ...filter, language })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingBottom: spacing.xs },
  search: { paddingHorizontal: spacing.lg },
})
