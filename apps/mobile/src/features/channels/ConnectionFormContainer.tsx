import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import type { WhatsAppConnectionRequest } from '@/api/generated'
import {
  connectWhatsappMutation,
  getWhatsappChannelOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { FormFallback } from '@/components/common/FormFallback'
import { showToast } from '@/components/ui/toast-store'

import { cacheWhatsAppChannel } from './channel-cache'
import { type ConnectionErrors, describeConnectionError } from './connection-errors'
import { normalizeConnection, validateConnection } from './connection-validation'
import { CONNECTION_FORM_TITLE, ConnectionFormView } from './ConnectionFormView'

export function ConnectionFormContainer() {
  const channelQuery = useQuery(getWhatsappChannelOptions())
  const [errors, setErrors] = useState<ConnectionErrors>({})
  const connectMutation = useMutation({
    ...connectWhatsappMutation(),
    onSuccess: (channel) => {
      cacheWhatsAppChannel(channel)
      showToast('WhatsApp is connected')
    },
    onError: (error) => setErrors(describeConnectionError(error)),
  })

  function submitConnection(values: WhatsAppConnectionRequest): void {
    const body = normalizeConnection(values)
    const validationErrors = validateConnection(body)
    setErrors(validationErrors ?? {})
    if (!validationErrors) connectMutation.mutate({ body })
  }

  if (!channelQuery.data) {
    return (
      <FormFallback
        title={CONNECTION_FORM_TITLE}
        query={channelQuery}
        groupHeights={[48, 48, 48]}
      />
    )
  }
  return (
    <ConnectionFormView
      connection={channelQuery.data.connection}
      errors={errors}
      isSaving={connectMutation.isPending}
      isSaved={connectMutation.isSuccess}
      onSubmit={submitConnection}
    />
  )
}
