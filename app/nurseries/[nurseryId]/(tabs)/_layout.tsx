import { Tabs } from '@/components/ui/tabs'
import type { Tab } from '@/services/tab-navigator'

const TABS: Tab[] = [
  { name: 'index', title: 'Player', sfSymbol: 'moon', materialSymbol: 'bedtime' },
  { name: 'sounds', title: 'Sounds', sfSymbol: 'music.note', materialSymbol: 'music_note' },
  {
    name: 'routines',
    title: 'Routines',
    sfSymbol: 'music.note.list',
    materialSymbol: 'queue_music',
  },
  { name: 'monitor', title: 'Monitor', sfSymbol: 'video', materialSymbol: 'videocam' },
  { name: 'more', title: 'More', sfSymbol: 'ellipsis', materialSymbol: 'more_horiz' },
]

export default function NurseryTabsLayout() {
  return <Tabs tabs={TABS} />
}
