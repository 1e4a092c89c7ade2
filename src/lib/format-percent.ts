/** "45%" for 0.45. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`
}
