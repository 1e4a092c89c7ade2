import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { LoadError } from '@/api/load-error'
import { SoundRow } from '@/components/common/sound-row'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SelectionMark } from '@/components/ui/selection-mark'
import { ListSheet } from '@/components/ui/sheet'
import { ErrorState, LoadingState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { GO_TO } from '@/playback/resolve-routine'
import type { SoundSummary } from '@/remote/use-sounds'
import { spacing } from '@/theme/tokens'

const TABS = [
  { value: 'bundled', label: 'Bundled' },
  { value: 'catalog', label: 'Catalog' },
  { value: 'generated', label: 'Generated' },
] as const

type PickerTab = (typeof TABS)[number]['value']

export type SoundPickerSheetProps = {
  isOpen: boolean
  selectedSoundId: string
  /** The Go-To choice, whose `id` is the sound that it plays now. */
  goTo: SoundSummary
  /** A list is null until it has been loaded. */
  soundsByTab: Record<PickerTab, readonly SoundSummary[] | null>
  loadError: LoadError | null
  onSelect: (soundId: string) => void
  onClose: () => void
}

export function SoundPickerSheet(props: SoundPickerSheetProps) {
  const { goTo, loadError } = props
  const [tab, setTab] = useState<PickerTab>('bundled')
  const sounds = props.soundsByTab[tab]

  function renderRow({ id, title, subtitle }: SoundSummary, value: string) {
    const isSelected = value === props.selectedSoundId
    return (
      <SoundRow
        role="radio"
        aria-checked={isSelected}
        label={title}
        soundId={id}
        title={title}
        subtitle={subtitle}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => props.onSelect(value)}
      />
    )
  }

  return (
    <ListSheet
      isOpen={props.isOpen}
      title="Sound"
      onClose={props.onClose}
      header={
        <>
          {renderRow(goTo, GO_TO)}
          <View style={styles.tabs}>
            <SegmentedControl
              role="tab"
              label="Kinds of sound"
              options={TABS}
              value={tab}
              onChange={setTab}
            />
          </View>
        </>
      }
      items={sounds ?? []}
      renderItem={(sound) => renderRow(sound, sound.id)}
      emptyState={<EmptyContent isLoaded={sounds !== null} loadError={loadError} />}
    />
  )
}

function EmptyContent({ isLoaded, loadError }: { isLoaded: boolean; loadError: LoadError | null }) {
  if (isLoaded) {
    return (
      <Text color="secondaryText" isCentered style={styles.empty}>
        Nothing here yet. You can make a lullaby in Sounds.
      </Text>
    )
  }
  return loadError ? (
    <ErrorState title="Couldn’t load the sounds" {...loadError} />
  ) : (
    <LoadingState label="Loading sounds" />
  )
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  empty: { padding: spacing.xl },
})
