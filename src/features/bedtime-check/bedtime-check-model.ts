import { ApiError, getErrorCode } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import type { BedtimeReport, MicrophoneResult, SoundAvailability } from '@/api/generated/types.gen'
import { AUDIO_OUTPUTS } from '@/components/common/audio-outputs'
import { ALERT_REACH_TEXTS, type AlertReach } from '@/remote/alert-reach'

/** `skipped` is a line that does not apply, or that only a reachable Hub can answer. */
type LineStatus = 'passed' | 'failed' | 'skipped' | 'pending'

/** The `detail` of a failed line says how to fix it. */
export type CheckResult = { status: LineStatus; detail: string; fixLabel?: string | null }
export type CheckLine = CheckResult & { title: string }

export type CheckInput = {
  /** Null while the Hub is being asked, and after a failure. */
  report: BedtimeReport | null
  error: unknown
  cryAlertsEnabled: boolean
  reach: AlertReach
}

const createPass = (detail: string): CheckResult => ({ status: 'passed', detail })
const createFailure = (detail: string): CheckResult => ({ status: 'failed', detail })
const createSkip = (detail: string): CheckResult => ({ status: 'skipped', detail })
const NOT_CHECKED = createSkip('Not checked')
const PENDING: CheckResult = { status: 'pending', detail: 'Checking…' }

const MICROPHONE_RESULTS: Record<MicrophoneResult, CheckResult> = {
  working: createPass('The Hub can hear the room'),
  starting: createFailure('No sound from it yet. Check again in a few seconds.'),
  silent: createFailure(
    'It hears nothing. In the Hub’s settings, let Tiptoe use the microphone, and close other apps that record.',
  ),
  disabled: createFailure(
    'Cry alerts need it. Hold the Hub’s screen for 3 seconds, then tap Camera and mic.',
  ),
  unused: createSkip('The Hub’s microphone is off'),
  busy: createSkip('Not tested while a sound or the monitor is on'),
}

function isPhoneOffline(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refusal'
}

function checkConnection({ report, error }: CheckInput): CheckResult {
  if (report) return createPass('The Hub answered')
  if (!error) return PENDING
  if (isPhoneOffline(error)) {
    return createFailure('This phone can’t connect. Check its Wi-Fi or mobile data.')
  }
  if (getErrorCode(error) === 'hubNotPaired')
    return createFailure('No Hub is paired. Pair one from the Player.')
  if (getErrorCode(error) !== 'hubUnreachable') return createFailure(getErrorMessage(error))
  return createFailure(
    'The Hub didn’t answer. Check its power and Wi-Fi, and that Tiptoe is open on it.',
  )
}

function checkPower({ device: { batteryPct, charging } }: BedtimeReport): CheckResult {
  const level = batteryPct === null ? '' : ` at ${batteryPct}%`
  return charging
    ? createPass(`Charging${level}`)
    : createFailure(`On battery${level}. Plug the Hub in.`)
}

function checkVolume({ device, isVolumeZero }: BedtimeReport): CheckResult {
  if (device.isMuted) return createFailure('The Hub is muted. Turn it up with its volume buttons.')
  return isVolumeZero
    ? createFailure('It’s at 0%. Raise it on the Player.')
    : createPass('Not muted')
}

function checkSound({ soundTitle, soundAvailability }: BedtimeReport): CheckResult {
  const results: Record<SoundAvailability, CheckResult> = {
    stored: createPass(`${soundTitle} is stored on the Hub`),
    streamed: createFailure(
      `${soundTitle} isn’t downloaded yet. Keep the Hub on Wi-Fi for a minute, then check again.`,
    ),
    missing: createFailure(
      `${soundTitle} isn’t on the Hub, so white noise would play. Choose another sound.`,
    ),
    unknown: createSkip('Tiptoe can’t tell whether Apple Music is downloaded'),
  }
  return results[soundAvailability]
}

function checkHubMicrophone(
  { device, microphone }: BedtimeReport,
  cryAlertsEnabled: boolean,
): CheckResult {
  if (device.cryDetection === 'paused') {
    return createFailure(
      'Cry alerts are paused while someone listens. Turn Listen off to resume them.',
    )
  }
  const result = MICROPHONE_RESULTS[microphone]
  if (cryAlertsEnabled || result.status === 'failed') return result
  // "Ready for bedtime" must not suggest that a cry will raise an alert.
  return createSkip(`Cry alerts are off. ${result.detail}.`)
}

/** Applies without cry alerts too, since a Hub that fails while it plays raises an alert. */
function checkAlerts({ cryAlertsEnabled, error, reach }: CheckInput): CheckResult {
  if (isPhoneOffline(error)) return NOT_CHECKED
  if (reach === 'checking') return PENDING
  const { title, advice, fixLabel } = ALERT_REACH_TEXTS[reach]
  // No setting on this phone can change it.
  if (reach === 'foregroundOnly' && !cryAlertsEnabled) return createSkip(title)
  return reach === 'reachable'
    ? createPass(title)
    : { ...createFailure(`${title}. ${advice}`), fixLabel }
}

export function listCheckLines(input: CheckInput): CheckLine[] {
  const { report, error, cryAlertsEnabled } = input
  const checkHub = (check: (report: BedtimeReport) => CheckResult) =>
    report ? check(report) : error ? NOT_CHECKED : PENDING

  return [
    { title: 'Connection', ...checkConnection(input) },
    { title: 'Power', ...checkHub(checkPower) },
    { title: 'Volume', ...checkHub(checkVolume) },
    {
      title: 'Output',
      ...checkHub(({ device }) => createPass(AUDIO_OUTPUTS[device.output].label)),
    },
    { title: 'Tonight’s sound', ...checkHub(checkSound) },
    {
      title: 'Microphone',
      ...checkHub((hubReport) => checkHubMicrophone(hubReport, cryAlertsEnabled)),
    },
    { title: 'Alerts', ...checkAlerts(input) },
  ]
}

/** On a small phone, the last lines are below the fold. */
export function sortFailuresFirst(lines: CheckLine[]): CheckLine[] {
  const isFailure = ({ status }: CheckLine) => status === 'failed'
  return [...lines.filter(isFailure), ...lines.filter((line) => !isFailure(line))]
}

export function summarizeCheck(lines: CheckLine[]): { status: LineStatus; title: string } {
  if (lines.some(({ status }) => status === 'pending'))
    return { status: 'pending', title: 'Checking the Hub' }
  const failureCount = lines.filter(({ status }) => status === 'failed').length
  if (failureCount === 0) return { status: 'passed', title: 'Ready for bedtime' }
  return {
    status: 'failed',
    title: `${failureCount} ${failureCount === 1 ? 'thing' : 'things'} to fix`,
  }
}
