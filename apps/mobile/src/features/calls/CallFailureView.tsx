import type { ContactSummary } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { ButtonStack } from '@/components/ui/ButtonStack'
import { Text } from '@/components/ui/Text'

import { formatCallTitle } from './call-texts'
import { CallHeading } from './CallHeading'

interface CallFailureViewProps {
  contact: ContactSummary
  reason: string
  action: { label: string; onPress: () => void }
  onClose: () => void
}

export function CallFailureView({ contact, reason, action, onClose }: CallFailureViewProps) {
  return (
    <>
      <CallHeading
        contact={contact}
        title={formatCallTitle('failed', contact.name)}
        phone={contact.phone}
      />
      <Text role="alert" color="error" isCentered>
        {reason}
      </Text>
      <ButtonStack>
        <Button {...action} />
        <Button label="Close" variant="plain" onPress={onClose} />
      </ButtonStack>
    </>
  )
}
