import type { NurseryState } from '@/api/generated/types.gen'
import { getSoundAccent } from '@/components/artwork/sound-accent'
import { formatClockTime } from '@/lib/format-time'
import { UNKNOWN_SOUND_TITLE } from '@/playback/playback-state'
import { describePlayback } from '@/remote/describe-playback'
import { getNurseryStatus, isConfirmedPlaying, type NurseryStatus } from '@/remote/nursery-status'
import type { QuickAction, QuickActionButton, SurfaceContent } from '@/services/quick-action-host'
import { themes } from '@/theme/tokens'

// These surfaces are used at night, so they stay dark.
const { colors, accents } = themes.dark

export type ContentContext = { title: string; addStepMin: number; nowMs: number }

export function createButtons(actions: QuickAction[], addStepMin: number): QuickActionButton[] {
  const labels: Record<QuickAction, string> = {
    play: 'Play',
    pause: 'Pause',
    addTime: `Add ${addStepMin} min`,
    startQuickTimer: 'Quick Timer',
  }
  return actions.map((action) => ({ action, label: labels[action] }))
}

/** For a surface with no Hub to control. */
function createNotice(headline: string, advice: string): SurfaceContent {
  const { background, fill, text, secondaryText } = colors
  return {
    title: 'Tiptoe',
    headline,
    status: advice,
    checkedAtMs: null,
    buttons: [],
    addStepMin: 0,
    colors: {
      background,
      fill,
      text,
      secondaryText,
      accent: accents.lullaby,
      status: secondaryText,
    },
  }
}

export const SIGNED_OUT_CONTENT = createNotice('Signed out', 'Open Tiptoe to sign in.')
export const NO_NURSERY_CONTENT = createNotice('No Nursery', 'Open Tiptoe to add or join one.')

export function replaceStatus(
  content: SurfaceContent,
  status: string,
  tone: 'secondaryText' | 'success' | 'warning' | 'danger',
): SurfaceContent {
  return { ...content, status, colors: { ...content.colors, status: colors[tone] } }
}

/** Offers both Play and Pause, because either may be the one that is needed. */
export function createUnknownContent(reason: string, context: ContentContext): SurfaceContent {
  const { title, addStepMin, nowMs } = context
  return {
    ...replaceStatus(createNotice('Status unknown', ''), reason, 'warning'),
    title,
    addStepMin,
    checkedAtMs: nowMs,
    buttons: createButtons(['play', 'pause', 'addTime'], addStepMin),
  }
}

/** `state` is a response that arrived at `nowMs`. */
export function getResponseStatus(state: NurseryState, nowMs: number): NurseryStatus {
  return getNurseryStatus({
    hasHub: state.hub !== null,
    live: { hub: state.hub, playback: state.playback, isSynchronized: true },
    connectionStatus: 'connected',
    nowMs,
    clockOffsetMs: Date.parse(state.serverTime) - nowMs,
  })
}

export function createStatusContent(
  status: NurseryStatus,
  context: ContentContext,
): SurfaceContent {
  const { title, addStepMin, nowMs } = context
  const { reachability, playback } = status
  if (reachability === 'unpaired') {
    return { ...createNotice('No Hub', 'Open Tiptoe to pair one.'), title }
  }
  if (reachability !== 'online' || !playback) return createUnknownContent('Hub offline', context)

  const accent = accents[getSoundAccent(playback.soundId)]
  const isAudible = isConfirmedPlaying(status) && !status.hub?.isMuted
  const needsAttention = playback.pausedBy === 'hub' || (status.isPlaying && !isAudible)
  const silentColor = needsAttention ? colors.warning : colors.secondaryText
  // A clock time stays true between refreshes, which "24 min left" would not.
  const endTime = isAudible && status.endsAtMs !== null && formatClockTime(status.endsAtMs)
  const notice = createNotice(
    playback.soundTitle ?? UNKNOWN_SOUND_TITLE,
    endTime ? `Playing until ${endTime}` : describePlayback(status),
  )
  return {
    ...notice,
    title,
    addStepMin,
    checkedAtMs: nowMs,
    buttons: createStatusButtons(status, addStepMin),
    colors: { ...notice.colors, accent, status: isAudible ? accent : silentColor },
  }
}

function createStatusButtons(status: NurseryStatus, addStepMin: number): QuickActionButton[] {
  const isPaused = status.playback?.status === 'paused'
  const hasTimer = (status.isPlaying || isPaused) && status.remainingMs !== null
  const otherActions: QuickAction[] = hasTimer
    ? ['addTime', 'startQuickTimer']
    : ['startQuickTimer']
  const buttons = createButtons([status.isPlaying ? 'pause' : 'play', ...otherActions], addStepMin)
  return buttons.map((button) =>
    isPaused && button.action === 'play' ? { ...button, label: 'Resume' } : button,
  )
}
