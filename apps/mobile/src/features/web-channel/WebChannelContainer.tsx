import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import type { AllowedOriginResponse } from '@/api/generated'
import { getWebChannelOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { ListGroup } from '@/components/ui/ListGroup'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { copyText } from '@/lib/clipboard'

import { AddOriginSheet } from './AddOriginSheet'
import { RemoveOriginSheet } from './RemoveOriginSheet'
import { WebChannelView } from './WebChannelView'

export function WebChannelContainer() {
  const channelQuery = useQuery(getWebChannelOptions())
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
  const [originToRemove, setOriginToRemove] = useState<AllowedOriginResponse | null>(null)

  if (!channelQuery.data) {
    return (
      <ListGroup title="Website">
        <QueryFallback
          query={channelQuery}
          skeleton={<SkeletonRows rowCount={2} hasAvatar={false} />}
        />
      </ListGroup>
    )
  }
  const originCount = channelQuery.data.allowed_origins.length
  return (
    <>
      <WebChannelView
        channel={channelQuery.data}
        onCopyScriptTag={(scriptTag) => copyText(scriptTag, 'Script tag copied')}
        onAddOrigin={() => setIsAddSheetOpen(true)}
        onRemoveOrigin={setOriginToRemove}
      />
      {isAddSheetOpen && (
        <AddOriginSheet isFirst={originCount === 0} onClose={() => setIsAddSheetOpen(false)} />
      )}
      {originToRemove && (
        <RemoveOriginSheet
          allowedOrigin={originToRemove}
          isLast={originCount === 1}
          onClose={() => setOriginToRemove(null)}
        />
      )}
    </>
  )
}
