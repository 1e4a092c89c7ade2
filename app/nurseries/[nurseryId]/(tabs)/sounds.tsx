import { GenerationSummaryContainer } from '@/features/generation/GenerationSummaryContainer'
import { MusicContainer } from '@/features/music/MusicContainer'
import { SoundsContainer } from '@/features/sounds/SoundsContainer'
import { useGoToSound } from '@/remote/use-go-to-sound'

export default function SoundsRoute() {
  const goTo = useGoToSound()
  return (
    <SoundsContainer
      goTo={goTo}
      renderMusicTab={(tabBar) => <MusicContainer tabBar={tabBar} />}
      generatedHeader={<GenerationSummaryContainer />}
    />
  )
}
