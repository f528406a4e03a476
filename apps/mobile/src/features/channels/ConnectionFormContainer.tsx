import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type { WhatsAppConnectionRequest } from '@/api/generated'
import {
  connectWhatsappMutation,
  getWhatsappChannelOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Screen } from '@/components/ui/Screen'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { StackHeader } from '@/components/ui/StackHeader'
import { showToast } from '@/components/ui/toast-store'
import { navigateBack } from '@/lib/navigation'

import { cacheWhatsAppChannel } from './channel-cache'
import { type ConnectionErrors, describeConnectionError } from './connection-errors'
import { normalizeConnection, validateConnection } from './connection-validation'
import { ConnectionFormView } from './ConnectionFormView'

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

  // An effect, so that the form's discard guard is off before the screen closes.
  useEffect(() => {
    if (connectMutation.isSuccess) navigateBack()
  }, [connectMutation.isSuccess])

  function submitConnection(values: WhatsAppConnectionRequest): void {
    const body = normalizeConnection(values)
    const validationErrors = validateConnection(body)
    setErrors(validationErrors ?? {})
    if (!validationErrors) connectMutation.mutate({ body })
  }

  return (
    <Screen>
      <StackHeader title="Connect WhatsApp" />
      {channelQuery.data ? (
        <ConnectionFormView
          connection={channelQuery.data.connection}
          errors={errors}
          isSaving={connectMutation.isPending}
          isSaved={connectMutation.isSuccess}
          onSubmit={submitConnection}
        />
      ) : (
        <QueryFallback query={channelQuery} skeleton={<SkeletonRows rowCount={3} />} />
      )}
    </Screen>
  )
}
