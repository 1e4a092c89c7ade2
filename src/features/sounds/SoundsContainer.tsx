import { router } from 'expo-router'
import { useState } from 'react'

import { getLoadError } from '@/api/load-error'
import { useNursery } from '@/remote/nursery-context'
import { useNurseryControl } from '@/remote/use-nursery-control'
import { useSoundPreview } from '@/remote/use-sound-preview'
import { type SoundSummary, useSounds } from '@/remote/use-sounds'

import { EditLullabyContainer } from './EditLullabyContainer'
import type { SoundTab } from './sounds-model'
import { SoundsView, type SoundsViewProps } from './SoundsView'

type SoundsContainerProps = Pick<SoundsViewProps, 'generatedHeader' | 'goTo' | 'renderMusicTab'>

export function SoundsContainer(props: SoundsContainerProps) {
  const nursery = useNursery()
  const { onCommand, ...control } = useNurseryControl(nursery)
  const { query, bundled, catalog, generated } = useSounds()
  const { preview, togglePreview, stopPreview } = useSoundPreview()
  const [tab, setTab] = useState<SoundTab>('bundled')
  const [editedSound, setEditedSound] = useState<SoundSummary | null>(null)
  const serverSounds = query.data ? (tab === 'catalog' ? catalog : generated) : null

  return (
    <>
      <SoundsView
        {...props}
        {...control}
        nurseryName={nursery.name}
        tab={tab}
        sounds={tab === 'bundled' ? bundled : serverSounds}
        loadError={getLoadError(query)}
        preview={preview}
        onTabChange={(nextTab) => {
          stopPreview()
          setTab(nextTab)
        }}
        onPlay={({ id }) => {
          stopPreview()
          onCommand({ type: 'play', soundId: id })
        }}
        onTogglePreview={togglePreview}
        onEdit={(sound) => {
          stopPreview()
          setEditedSound(sound)
        }}
        onCommand={onCommand}
        onOpenPlayer={() => router.navigate(`/nurseries/${nursery.id}`)}
      />
      {editedSound && (
        <EditLullabyContainer sound={editedSound} onClose={() => setEditedSound(null)} />
      )}
    </>
  )
}
