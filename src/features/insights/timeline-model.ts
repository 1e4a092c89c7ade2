/** Alerts that are at most this far apart, in percent of the axis, would overlap as separate dots. */
const MAX_MARKER_GAP_PCT = 2.5

/** In UTC, so that the shared formatter stays valid when the device changes its time zone. */
const HOUR_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', timeZone: 'UTC' })

export type MarkerRange = { startPct: number; endPct: number }

/** Merges ascending `positionPcts` into ranges, each of which is drawn as one marker. */
export function mergeMarkers(positionPcts: number[]): MarkerRange[] {
  const ranges: MarkerRange[] = []
  for (const pct of positionPcts) {
    const lastRange = ranges.at(-1)
    if (lastRange && pct - lastRange.endPct <= MAX_MARKER_GAP_PCT) lastRange.endPct = pct
    else ranges.push({ startPct: pct, endPct: pct })
  }
  return ranges
}

/** "6 PM" or "18". `toLocaleTimeString` would construct a formatter for each label. */
export function formatHour(timeMs: number): string {
  return HOUR_FORMAT.format(Date.UTC(1970, 0, 1, new Date(timeMs).getHours()))
}
