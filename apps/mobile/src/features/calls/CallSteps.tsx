import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { CallResponse, CallState } from '@/api/generated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useClockValue } from '@/lib/clock'
import { formatMinutesAndSeconds } from '@/lib/format/durations'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

type StepStatus = 'done' | 'in progress' | 'not started'

/** The statuses of the first steps. Later steps have not started. */
const STEP_STATUSES: Record<CallState, StepStatus[]> = {
  dialing_agent: ['in progress'],
  agent_answered: ['done', 'done'],
  dialing_customer: ['done', 'done', 'in progress'],
  connected: ['done', 'done', 'done', 'done'],
  completed: ['done', 'done', 'done', 'done'],
  failed: [],
}

function StepIcon({ status }: { status: StepStatus }) {
  const { colors } = useTheme()
  if (status === 'done') return <Icon icon={CircleCheck} color="whatsapp" />
  if (status === 'in progress') return <ActivityIndicator aria-hidden color={colors.text} />
  return <Icon icon={Circle} color="textDisabled" />
}

function CallTimer({ call }: { call: CallResponse }) {
  const { connected_at: connectedAt, duration_s: finalSeconds } = call
  const seconds = useClockValue((now) =>
    // The phone's clock can be behind the server's.
    connectedAt ? (finalSeconds ?? Math.max(0, differenceInSeconds(now, connectedAt))) : null,
  )
  if (seconds === null) return null
  return (
    <Text role="timer" weight="medium" isNumeric>
      {formatMinutesAndSeconds(seconds)}
    </Text>
  )
}

interface CallStepsProps {
  /** Undefined until the server has accepted the call. */
  call: CallResponse | undefined
  firstName: string
}

export function CallSteps({ call, firstName }: CallStepsProps) {
  const { colors } = useTheme()
  const statuses = STEP_STATUSES[call?.state ?? 'dialing_agent']
  const steps = ['Calling your phone', 'You answered', `Calling ${firstName}`, 'Connected'].map(
    (label, index) => ({ label, status: statuses[index] ?? 'not started' }),
  )
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceFill }]}>
      {steps.map(({ label, status }, index) => (
        <View key={label} style={styles.row}>
          <View accessible aria-label={`${label}, ${status}`} style={[styles.row, styles.grow]}>
            <StepIcon status={status} />
            <Text color={status === 'not started' ? 'textSecondary' : 'text'} style={styles.grow}>
              {label}
            </Text>
          </View>
          {call && index === steps.length - 1 && <CallTimer call={call} />}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.lg, borderRadius: radius.group },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
})
