import { SegmentedControl } from '@/components/ui/segmented-control'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { MusicAccessView } from './MusicAccessView'
import { MusicView, type MusicViewProps } from './MusicView'

const TABS = ['Bundled', 'Catalog', 'Music', 'Generated'].map((label) => ({ value: label, label }))

const ITEMS = [
  { soundId: 'music:device:album:1', title: 'Cello for the evening', subtitle: 'Harbour Quartet' },
  { soundId: 'music:device:album:2', title: 'Cradle songs', subtitle: 'Village Choir' },
  { soundId: 'music:device:album:3', title: 'Quiet piano', subtitle: '' },
  { soundId: 'music:device:album:4', title: 'Slow guitar', subtitle: 'Various artists' },
  { soundId: 'music:device:album:5', title: 'Songs from home', subtitle: 'Various artists' },
]

const albums: MusicViewProps = {
  nurseryName: SAMPLE_NURSERY.name,
  tabBar: (
    <SegmentedControl
      role="tab"
      label="Kinds of sound"
      options={TABS}
      value="Music"
      onChange={noop}
    />
  ),
  blocker: null,
  isOwner: true,
  status: createSampleStatus({
    playback: { soundId: 'music:device:album:2', soundTitle: 'Cradle songs' },
  }),
  pendingActions: [],
  kind: 'album',
  search: '',
  provider: 'device',
  items: ITEMS,
  isLoading: false,
  errorMessage: null,
  onKindChange: noop,
  onSearchChange: noop,
  onLoadMore: noop,
  onReload: noop,
  onUnlock: noop,
  onCommand: noop,
  onOpenPlayer: noop,
}
const idle = { ...albums, status: SAMPLE_STATUSES.idle }
const LONGEST_TEXT =
  'Nocturnes, berceuses and other slow pieces for a long winter evening (remastered edition, disc two)'

export const music = defineFixtures(
  MusicView,
  {
    albums,
    apple: {
      ...idle,
      provider: 'apple',
      pendingActions: [{ type: 'play', soundId: 'music:device:album:1' }],
    },
    longestText: {
      ...albums,
      items: [{ soundId: 'music:device:album:2', title: LONGEST_TEXT, subtitle: LONGEST_TEXT }],
    },
    largeData: {
      ...albums,
      items: Array.from({ length: 500 }, (_, index) => ({
        soundId: `music:device:album:${index}`,
        title: `Album ${index + 1}`,
        subtitle: 'Various artists',
      })),
    },
    loading: { ...idle, items: null, isLoading: true },
    empty: { ...idle, kind: 'playlist', items: [] },
    noMatches: { ...idle, search: 'harp', items: [] },
    error: { ...idle, items: null, errorMessage: "Couldn't reach the Hub" },
    locked: { ...idle, blocker: 'locked' },
    lockedCaregiver: { ...idle, blocker: 'locked', isOwner: false },
    tablet: { ...idle, blocker: 'tablet' },
    notAuthorized: { ...idle, blocker: 'notAuthorized' },
    hubOffline: { ...albums, status: SAMPLE_STATUSES.hubOffline, blocker: 'hubOffline' },
    phoneOffline: { ...albums, status: SAMPLE_STATUSES.phoneOffline, blocker: 'phoneOffline' },
    unpaired: { ...albums, status: SAMPLE_STATUSES.unpaired, blocker: 'unpaired' },
  },
  { tab: 'Sounds' },
)

const access = { isDenied: false, onAllow: noop, onOpenSettings: noop }

export const musicAccess = defineFixtures(
  MusicAccessView,
  { request: access, denied: { ...access, isDenied: true } },
  { isPartial: true },
)
