import { FlashList } from '@shopify/flash-list'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import SearchX from 'lucide-react-native/icons/search-x'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { TemplateResponse } from '@/api/generated'
import { EmptyState } from '@/components/ui/EmptyState'

import { filterTemplates, type TemplateFilter } from './template-filter'
import { TemplateRow } from './TemplateRow'

const NO_MATCH_STATE = {
  icon: SearchX,
  message: 'No templates match. Try another word or language.',
}
const NO_TEMPLATES_STATE = {
  icon: LayoutTemplate,
  message: 'No approved templates yet. Create one in WhatsApp Manager, then refresh.',
}

interface TemplateListProps {
  templates: TemplateResponse[]
  filter: TemplateFilter
  isRefreshing: boolean
  onRefresh: () => void
  onSelect: (template: TemplateResponse) => void
}

export function TemplateList({
  templates,
  filter,
  isRefreshing,
  onRefresh,
  onSelect,
}: TemplateListProps) {
  const insets = useSafeAreaInsets()
  return (
    <FlashList
      data={filterTemplates(templates, filter)}
      keyExtractor={(template) => template.id}
      renderItem={({ item }) => <TemplateRow template={item} onSelect={onSelect} />}
      // Keeping the scroll anchor would hide the first rows after a filter is cleared.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      ListEmptyComponent={
        <EmptyState {...(templates.length > 0 ? NO_MATCH_STATE : NO_TEMPLATES_STATE)} />
      }
    />
  )
}
