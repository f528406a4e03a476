import Bot from 'lucide-react-native/icons/bot'
import type { PropsWithChildren } from 'react'

import { StackScreen } from '@/components/common/StackScreen'
import { ListGroup } from '@/components/ui/ListGroup'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SwitchRow } from '@/components/ui/SwitchRow'

import { MAX_KNOWLEDGE_LENGTH, MAX_NOTICE_LENGTH } from './text-limits'
import { TextEditorGroup, type TextFieldState } from './TextEditorGroup'

const KNOWLEDGE_PLACEHOLDER = `Write each question with its answer below, or paste your FAQ. For example:

When are you open?
What are your opening hours?
Monday to Friday, 9:00 to 17:00.`

interface AssistantViewProps extends PropsWithChildren {
  isEnabled: boolean
  knowledge: TextFieldState
  notice: TextFieldState
  canSave: boolean
  isSaving: boolean
  saveError: string | null
  onToggle: (isEnabled: boolean) => void
  onSave: () => void
}

export function AssistantView({
  isEnabled,
  knowledge,
  notice,
  canSave,
  isSaving,
  saveError,
  onToggle,
  onSave,
  children,
}: AssistantViewProps) {
  return (
    <StackScreen
      title="Assistant"
      action={{ label: 'Save', isDisabled: !canSave, isLoading: isSaving, onPress: onSave }}
      error={saveError}
    >
      <ScreenScrollView>
        <ListGroup footer={isEnabled ? undefined : 'Your team is notified of every new chat.'}>
          <SwitchRow icon={Bot} title="Answer customers" isOn={isEnabled} onChange={onToggle} />
        </ListGroup>
        <TextEditorGroup
          {...knowledge}
          title="Knowledge"
          placeholder={KNOWLEDGE_PLACEHOLDER}
          maxLength={MAX_KNOWLEDGE_LENGTH}
          lineCount={10}
        />
        {children}
        <TextEditorGroup
          {...notice}
          title="Handoff notice"
          placeholder="No notice is sent"
          footer="Sent to the customer when the assistant passes a chat to your team."
          maxLength={MAX_NOTICE_LENGTH}
          lineCount={3}
        />
      </ScreenScrollView>
    </StackScreen>
  )
}
