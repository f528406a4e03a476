import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import { addAllowedOriginMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { showToast } from '@/components/ui/toast-store'

import { cacheWebChannel } from './web-channel-cache'

const ERROR_MESSAGES = {
  invalid_request: 'Enter one website’s full address, like shop.example.com',
  too_many_origins: 'You can allow up to 20 websites. Remove one first.',
}

export function AddOriginSheet({ isFirst, onClose }: { isFirst: boolean; onClose: () => void }) {
  const [address, setAddress] = useState('')
  const mutation = useMutation({
    ...addAllowedOriginMutation(),
    onSuccess: (channel) => {
      cacheWebChannel(channel)
      onClose()
      showToast('Website allowed')
    },
  })

  function submitAddress(): void {
    mutation.mutate({ body: { origin: address } })
  }

  return (
    <Sheet isOpen title="Add a website" onClose={onClose}>
      {isFirst && (
        <Text color="textSecondary">
          The chat will stop working on websites that you have not added.
        </Text>
      )}
      <TextField
        label="Website address"
        placeholder="shop.example.com"
        value={address}
        error={mutation.error && getErrorMessage(mutation.error, ERROR_MESSAGES)}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      <Button label="Allow website" isLoading={mutation.isPending} onPress={submitAddress} />
    </Sheet>
  )
}
