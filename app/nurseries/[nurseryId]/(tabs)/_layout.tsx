import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ListMusic from 'lucide-react-native/icons/list-music'
import Moon from 'lucide-react-native/icons/moon'
import Music from 'lucide-react-native/icons/music'
import Video from 'lucide-react-native/icons/video'

import { Tabs } from '@/components/ui/tabs'
import type { Tab } from '@/services/tab-navigator'

const TABS: Tab[] = [
  { name: 'index', title: 'Player', icon: Moon, sfSymbol: 'moon', materialSymbol: 'bedtime' },
  {
    name: 'sounds',
    title: 'Sounds',
    icon: Music,
    sfSymbol: 'music.note',
    materialSymbol: 'music_note',
  },
  {
    name: 'routines',
    title: 'Routines',
    icon: ListMusic,
    sfSymbol: 'music.note.list',
    materialSymbol: 'queue_music',
  },
  { name: 'monitor', title: 'Monitor', icon: Video, sfSymbol: 'video', materialSymbol: 'videocam' },
  {
    name: 'more',
    title: 'More',
    icon: Ellipsis,
    sfSymbol: 'ellipsis',
    materialSymbol: 'more_horiz',
  },
]

export default function NurseryTabsLayout() {
  return <Tabs tabs={TABS} />
}
