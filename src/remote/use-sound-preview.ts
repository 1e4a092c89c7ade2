import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services-context'

import { startSoundPreview } from './sound-preview'
import type { SoundSummary } from './use-sounds'

export type SoundPreview = { soundId: string; isLoading: boolean }

export interface SoundPreviewControl {
  preview: SoundPreview | null
  togglePreview(sound: SoundSummary): void
  stopPreview(): void
}

/** Plays one sound at a time on this phone, and only while the screen is in front. */
export function useSoundPreview(): SoundPreviewControl {
  const services = useServices()
  const [sound, setSound] = useState<SoundSummary | null>(null)
  const [isLoading, setIsLoading] = useState(false)

  useEffect(() => {
    if (!sound) return
    const stopPlayer = startSoundPreview(sound, services, (status) => {
      if (status === 'playing') return setIsLoading(false)
      if (status === 'failed') showToast('Couldn’t play the preview. Try again.', 'danger')
      setSound(null)
    })
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setSound(null)
    })
    return () => {
      subscription.remove()
      stopPlayer()
    }
  }, [sound, services])

  // A new callback would run the cleanup, so its identity is not left to the compiler.
  useFocusEffect(useCallback(() => () => setSound(null), []))

  return {
    preview: sound && { soundId: sound.id, isLoading },
    togglePreview(nextSound) {
      setIsLoading(true)
      setSound(nextSound.id === sound?.id ? null : nextSound)
    },
    stopPreview: () => setSound(null),
  }
}
