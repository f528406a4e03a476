import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { getReportSummaryOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { StackScreen } from '@/components/common/StackScreen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { SkeletonGroups } from '@/components/ui/Skeleton'
import { getDeviceTimeZone } from '@/lib/time-zone'

import { ReportsView } from './ReportsView'

const PERIOD_SEGMENTS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
]

export function ReportsContainer() {
  const [periodDays, setPeriodDays] = useState(7)
  const summaryQuery = useQuery(
    getReportSummaryOptions({ query: { period_days: periodDays, time_zone: getDeviceTimeZone() } }),
  )
  return (
    <StackScreen
      title="Reports"
      offlineMessage="You’re offline. Figures update when you reconnect."
    >
      <ScreenScrollView>
        <SegmentedControl
          label="Period"
          segments={PERIOD_SEGMENTS}
          value={periodDays}
          onChange={setPeriodDays}
        />
        {summaryQuery.data ? (
          <ReportsView
            summary={summaryQuery.data}
            intervalUnit={periodDays === 1 ? 'hour' : 'day'}
          />
        ) : (
          <QueryFallback
            query={summaryQuery}
            skeleton={<SkeletonGroups heights={[152, 176, 152]} />}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  )
}
