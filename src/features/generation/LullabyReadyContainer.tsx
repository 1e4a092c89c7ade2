import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { getErrorMessage } from '@/api/error-messages'
import { getSoundOptions } from '@/api/generated/@tanstack/react-query.gen'
import { Screen } from '@/components/ui/screen'
import { ErrorState, LoadingState } from '@/components/ui/states'
import { useNursery } from '@/remote/nursery-context'
import { sendCommand } from '@/remote/send-command'
import { useSoundPreview } from '@/remote/use-sound-preview'
import { usePendingActions } from '@/stores/pending-command-store'

import { LullabyReadyView } from './LullabyReadyView'

type LullabyReadyContainerProps = { soundId: string; onRestart: () => void }

export function LullabyReadyContainer({ soundId, onRestart }: LullabyReadyContainerProps) {
  const nursery = useNursery()
  const pendingActions = usePendingActions(nursery.id)
  const { preview, togglePreview, stopPreview } = useSoundPreview()
  const { data: sound, error, refetch } = useQuery(getSoundOptions({ path: { soundId } }))

  async function playOnHub() {
    stopPreview()
    const playback = await sendCommand(nursery.id, { type: 'play', soundId })
    if (playback) router.dismissTo(`/nurseries/${nursery.id}/sounds`)
  }

  if (!sound) {
    return (
      <Screen hasHeader>
        {error ? (
          <ErrorState
            title="Your lullaby is saved"
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        ) : (
          <LoadingState label="Loading your lullaby" />
        )}
      </Screen>
    )
  }
  return (
    <LullabyReadyView
      sound={sound}
      isPreviewing={preview !== null}
      isPlayPending={pendingActions.some(({ type }) => type === 'play')}
      onPlay={() => void playOnHub()}
      onTogglePreview={() => togglePreview(sound)}
      onRestart={onRestart}
    />
  )
}
