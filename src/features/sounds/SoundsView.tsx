import Library from 'lucide-react-native/icons/library'
import type { ReactNode } from 'react'

import type { LoadError } from '@/api/load-error'
import { Illustration } from '@/components/artwork/illustration'
import type { MiniPlayerProps } from '@/components/common/mini-player'
import { SoundsScreen } from '@/components/common/sounds-screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import type { SoundSummary } from '@/remote/use-sounds'
import { useIsCompact } from '@/theme/use-is-compact'

import { SoundGrid } from './SoundGrid'
import type { SoundTab } from './sounds-model'
import type { SoundActions } from './SoundTile'

const TABS: { value: SoundTab; label: string }[] = [
  { value: 'bundled', label: 'Bundled' },
  { value: 'catalog', label: 'Catalog' },
  { value: 'music', label: 'Music' },
  { value: 'generated', label: 'Generated' },
]

export type SoundsViewProps = MiniPlayerProps &
  SoundActions & {
    nurseryName: string
    tab: SoundTab
    /** The sounds of `tab`, or null while they have not been loaded. */
    sounds: readonly SoundSummary[] | null
    loadError: LoadError | null
    /** Shown above the lullabies of the Generated tab. */
    generatedHeader: ReactNode
    /** Renders the whole screen while Music is selected. */
    renderMusicTab?: (tabBar: ReactNode) => ReactNode
    onTabChange: (tab: SoundTab) => void
  }

export function SoundsView({
  nurseryName,
  tab,
  sounds,
  loadError,
  generatedHeader,
  renderMusicTab,
  onTabChange,
  onCommand,
  onOpenPlayer,
  onEdit,
  ...gridProps
}: SoundsViewProps) {
  const { status, pendingActions } = gridProps
  const tabBar = (
    <SegmentedControl
      role="tab"
      label="Kinds of sound"
      options={TABS.filter(({ value }) => value !== 'music' || renderMusicTab)}
      value={tab}
      onChange={onTabChange}
    />
  )
  if (tab === 'music') return renderMusicTab?.(tabBar)

  const unloadedState = loadError ? (
    <ErrorState title="Couldn’t load these sounds" {...loadError} />
  ) : (
    <LoadingState label="Loading sounds" />
  )

  return (
    <SoundsScreen
      nurseryName={nurseryName}
      tabBar={tabBar}
      miniPlayer={{ status, pendingActions, onCommand, onOpenPlayer }}
    >
      <SoundGrid
        {...gridProps}
        key={tab}
        sounds={sounds ?? []}
        hasHeadings={tab === 'catalog'}
        header={tab === 'generated' && sounds ? generatedHeader : null}
        emptyState={sounds ? <EmptyTab tab={tab} /> : unloadedState}
        onEdit={tab === 'generated' ? onEdit : undefined}
      />
    </SoundsScreen>
  )
}

function EmptyTab({ tab }: { tab: SoundTab }) {
  const isCompact = useIsCompact()
  if (tab !== 'generated') {
    const message = 'The bundled sounds are ready to play in the meantime.'
    return <EmptyState icon={Library} title="The catalog is empty" message={message} />
  }
  return (
    <EmptyState
      illustration={!isCompact && <Illustration soundId="twinkle-twinkle" />}
      title="No lullabies yet"
      message="Describe a mood in a few words, and Tiptoe composes a lullaby that’s yours alone."
    />
  )
}
