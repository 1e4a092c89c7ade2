import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import { getErrorMessage, getNameErrorMessage } from '@/api/error-messages'
import {
  deleteSoundMutation,
  listSoundsOptions,
  updateSoundMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import type { SoundSummary } from '@/remote/use-sounds'
import { useServices } from '@/services/services-context'

import { EditLullabyView } from './EditLullabyView'

type EditLullabyContainerProps = { sound: SoundSummary; onClose: () => void }

export function EditLullabyContainer({ sound, onClose }: EditLullabyContainerProps) {
  const { dialogs } = useServices()
  const queryClient = useQueryClient()
  const [title, setTitle] = useState(sound.title)
  const path = { soundId: sound.id }
  const { queryKey } = listSoundsOptions()

  const rename = useMutation({
    ...updateSoundMutation(),
    onSuccess(renamed) {
      queryClient.setQueryData(queryKey, (sounds) =>
        sounds?.map((listed) => (listed.id === sound.id ? renamed : listed)),
      )
      onClose()
    },
  })
  const deletion = useMutation({
    ...deleteSoundMutation(),
    onSuccess() {
      queryClient.setQueryData(queryKey, (sounds) => sounds?.filter(({ id }) => id !== sound.id))
      onClose()
    },
  })

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${sound.title}”?`,
      message: 'It can’t be brought back. Routines that use it will play white noise.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate({ path })
  }

  return (
    <EditLullabyView
      title={title}
      pendingChange={rename.isPending ? 'rename' : deletion.isPending ? 'delete' : null}
      renameError={rename.error && getNameErrorMessage(rename.error)}
      deleteError={deletion.error && getErrorMessage(deletion.error)}
      onTitleChange={setTitle}
      onSave={() => rename.mutate({ path, body: { title } })}
      onDelete={() => void confirmDeletion()}
      onClose={onClose}
    />
  )
}
