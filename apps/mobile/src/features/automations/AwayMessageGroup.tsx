import Globe from 'lucide-react-native/icons/globe'
import Moon from 'lucide-react-native/icons/moon'
import { useState } from 'react'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { getDeviceTimeZone } from '@/lib/time-zone'

import type { FormSectionProps } from './automations-form'
import { BusinessHoursEditor } from './BusinessHoursEditor'
import { FieldRow } from './FieldRow'
import { formatTimeZone, TimeZoneSheet } from './TimeZoneSheet'

export function AwayMessageGroup({ form, errors, onChange }: FormSectionProps) {
  const [isTimeZoneOpen, setIsTimeZoneOpen] = useState(false)
  const isExpanded =
    form.away_message_enabled || Boolean(errors.away_message ?? errors.business_hours)

  function setEnabled(isEnabled: boolean): void {
    const hasDefaultTimeZone = isEnabled && form.time_zone === 'UTC'
    onChange({
      away_message_enabled: isEnabled,
      time_zone: hasDefaultTimeZone ? getDeviceTimeZone() : form.time_zone,
    })
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Away message"
          subtitle="Sent once to a customer who needs a person while you are closed"
          icon={Moon}
          isOn={form.away_message_enabled}
          onChange={setEnabled}
        />
        {isExpanded && (
          <FieldRow
            label="Message"
            multiline
            value={form.away_message}
            error={errors.away_message}
            onChangeText={(text) => onChange({ away_message: text })}
          />
        )}
        {isExpanded && (
          <BusinessHoursEditor
            days={form.business_hours}
            error={errors.business_hours}
            onChange={(days) => onChange({ business_hours: days })}
          />
        )}
        {isExpanded && (
          <ListRow
            title="Time zone"
            subtitle={formatTimeZone(form.time_zone)}
            icon={Globe}
            hasChevron
            onPress={() => setIsTimeZoneOpen(true)}
          />
        )}
      </ListGroup>
      <TimeZoneSheet
        isOpen={isTimeZoneOpen}
        value={form.time_zone}
        onChange={(timeZone) => onChange({ time_zone: timeZone })}
        onClose={() => setIsTimeZoneOpen(false)}
      />
    </>
  )
}
