import { useMutation, useQuery } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { syncTemplatesMutation } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Banner } from '@/components/ui/Banner'
import { IconButton } from '@/components/ui/IconButton'
import { SheetFrame } from '@/components/ui/SheetFrame'
import { SheetStepHeader } from '@/components/ui/SheetStepHeader'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { Tag } from '@/components/ui/Tag'
import { playLightHaptic } from '@/lib/haptics'
import { navigateBack } from '@/lib/navigation'
import { queryClient } from '@/lib/query/query-client'
import { useIsLargeText } from '@/theme/font-scale'

import { listLanguages, type TemplateFilter } from './template-filter'
import { formatIdentifier, formatLanguage } from './template-labels'
import { buildTemplateMessage, type TemplateMessage } from './template-rendering'
import { TemplateFilterBar } from './TemplateFilterBar'
import { TemplateForm, type TemplateFormProps } from './TemplateForm'
import { TemplateList } from './TemplateList'
import { getTemplatesQuery } from './templates-query'
import type { TemplateDraft } from './use-template-draft'

const SYNC_ERROR_MESSAGES = {
  template_sync_failed: 'Couldn’t get templates from WhatsApp. Try again shortly.',
}

interface TemplatePickerProps extends Pick<
  TemplateFormProps,
  'previewLabel' | 'isSending' | 'error'
> {
  draft: TemplateDraft
  /** Leaves the list for an earlier step. */
  onBack?: () => void
  onSend: (message: TemplateMessage) => void
}

/** The two steps of a `sheets/` route that sends a template: the list, then the form. */
export function TemplatePicker({ draft, onBack, onSend, ...formProps }: TemplatePickerProps) {
  const [filter, setFilter] = useState<TemplateFilter>({ searchQuery: '', language: null })
  const templatesQuery = useQuery(getTemplatesQuery())
  const syncMutation = useMutation({
    ...syncTemplatesMutation(),
    onSuccess: (page) => queryClient.setQueryData(getTemplatesQuery().queryKey, page),
  })
  const templates = templatesQuery.data?.items
  const { template, values } = draft
  const isLargeText = useIsLargeText()

  if (template) {
    const languageTag = <Tag label={formatLanguage(template.language)} />
    const header = (
      <SheetStepHeader
        title={formatIdentifier(template.name)}
        onBack={() => draft.selectTemplate(null)}
      >
        {!isLargeText && languageTag}
      </SheetStepHeader>
    )
    return (
      <SheetFrame header={header} onClose={navigateBack}>
        {isLargeText && <View style={styles.tagRow}>{languageTag}</View>}
        <TemplateForm
          {...formProps}
          template={template}
          values={values}
          onChangeValue={draft.setValue}
          onSend={() => {
            playLightHaptic()
            onSend(buildTemplateMessage(template, values))
          }}
        />
      </SheetFrame>
    )
  }

  const header = (
    <SheetStepHeader title="Choose a template" onBack={onBack}>
      <IconButton
        icon={RefreshCw}
        label="Refresh templates"
        color="textSecondary"
        isDisabled={syncMutation.isPending}
        onPress={() => syncMutation.mutate({})}
      />
    </SheetStepHeader>
  )
  return (
    <SheetFrame header={header} isFullHeight onClose={navigateBack}>
      {templates && templates.length > 0 && (
        <TemplateFilterBar
          filter={filter}
          languages={listLanguages(templates)}
          onChange={setFilter}
        />
      )}
      {syncMutation.error && (
        <Banner
          icon={CircleAlert}
          color="error"
          isInset
          message={getErrorMessage(syncMutation.error, SYNC_ERROR_MESSAGES)}
        />
      )}
      {templates ? (
        <TemplateList
          templates={templates}
          filter={filter}
          isRefreshing={syncMutation.isPending}
          onRefresh={() => syncMutation.mutate({})}
          onSelect={draft.selectTemplate}
        />
      ) : (
        <QueryFallback
          query={templatesQuery}
          skeleton={<SkeletonRows rowCount={8} hasAvatar={false} />}
        />
      )}
    </SheetFrame>
  )
}

const styles = StyleSheet.create({
  tagRow: { flexDirection: 'row' },
})
