import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Tablet from 'lucide-react-native/icons/tablet'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Illustration } from '@/components/artwork/illustration'
import { EmptyState, LoadingState } from '@/components/ui/states'
import { useIsCompact } from '@/theme/use-is-compact'

import type { MusicBlocker } from './music-model'

const STATES = {
  tablet: {
    icon: Tablet,
    title: 'Music needs a phone Hub',
    message: 'This Nursery’s Hub is a tablet. It plays every sound in the other tabs.',
  },
  unpaired: {
    icon: Smartphone,
    title: 'No Hub in this Nursery',
    message: 'Pair a spare phone from the Player to play the music that’s on it.',
  },
  hubOffline: {
    icon: WifiOff,
    title: 'The Hub is offline',
    message: 'Its music shows here once it’s back. Check its power, and that Tiptoe is open on it.',
  },
  phoneOffline: {
    icon: CloudOff,
    title: 'This phone can’t connect',
    message: 'Check its connection to see the Hub’s music.',
  },
  notAuthorized: {
    icon: Smartphone,
    title: 'Allow music on the Hub',
    message: 'Tap Allow on the Hub’s screen. Its music then shows here.',
  },
}

type MusicBlockerStateProps = { blocker: MusicBlocker; isOwner: boolean; onUnlock: () => void }

export function MusicBlockerState({ blocker, isOwner, onUnlock }: MusicBlockerStateProps) {
  const isCompact = useIsCompact()
  if (blocker === 'connecting') return <LoadingState label="Checking the Hub" />
  if (blocker !== 'locked') return <EmptyState {...STATES[blocker]} />
  const nextStep = isOwner ? '' : ' Ask the Nursery’s owner.'
  return (
    <EmptyState
      illustration={!isCompact && <Illustration soundId="au-clair-de-la-lune" />}
      title="Play your own music"
      message={`With Tiptoe Plus, the Hub plays its playlists, albums and songs under the sleep timer.${nextStep}`}
      action={isOwner ? { label: 'See Tiptoe Plus', icon: Lock, onPress: onUnlock } : undefined}
    />
  )
}
