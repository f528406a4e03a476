import Archive from 'lucide-react-native/icons/archive'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Hourglass from 'lucide-react-native/icons/hourglass'
import UserCheck from 'lucide-react-native/icons/user-check'

import { ListGroup } from '@/components/ui/ListGroup'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SwitchRow } from '@/components/ui/SwitchRow'

import type { FormSectionProps } from './automations-form'
import { AwayMessageGroup } from './AwayMessageGroup'
import { FieldRow } from './FieldRow'

export function AutomationsView({ form, errors, onChange }: FormSectionProps) {
  return (
    <ScreenScrollView>
      <AwayMessageGroup form={form} errors={errors} onChange={onChange} />
      <ListGroup>
        <SwitchRow
          title="Assign handed-off chats"
          subtitle="To the available teammate with the fewest open chats"
          icon={UserCheck}
          isOn={form.assignment_enabled}
          onChange={(isOn) => onChange({ assignment_enabled: isOn })}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Remind about waiting chats"
          subtitle="First the assignee, then the admins after the same time again"
          icon={BellRing}
          isOn={form.reminder_enabled}
          onChange={(isOn) => onChange({ reminder_enabled: isOn })}
        />
        {(form.reminder_enabled || errors.reminder_minutes) && (
          <FieldRow
            label="Minutes of waiting"
            inputMode="numeric"
            value={form.reminder_minutes}
            error={errors.reminder_minutes}
            onChangeText={(text) => onChange({ reminder_minutes: text })}
          />
        )}
        <SwitchRow
          title="Warn before the window closes"
          subtitle="When a waiting WhatsApp chat has 2 hours left"
          icon={Hourglass}
          isOn={form.window_warning_enabled}
          onChange={(isOn) => onChange({ window_warning_enabled: isOn })}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Close answered chats"
          subtitle="When the assistant answered and the customer has not written since"
          icon={Archive}
          isOn={form.idle_close_enabled}
          onChange={(isOn) => onChange({ idle_close_enabled: isOn })}
        />
        {(form.idle_close_enabled || errors.idle_close_hours) && (
          <FieldRow
            label="Hours without a message"
            inputMode="numeric"
            value={form.idle_close_hours}
            error={errors.idle_close_hours}
            onChangeText={(text) => onChange({ idle_close_hours: text })}
          />
        )}
      </ListGroup>
    </ScreenScrollView>
  )
}
