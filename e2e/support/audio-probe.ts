import type { Page } from '@playwright/test'

export type AudioSnapshot = { source: string; volume: number; positionSec: number }

declare global {
  interface Window {
    audioProbe: { elements: Set<HTMLMediaElement>; startTimes: number[] }
  }
}

/** Runs in the page before the app, and records every audio element that is told to play. */
export function installAudioProbe(): void {
  const probe: Window['audioProbe'] = { elements: new Set(), startTimes: [] }
  window.audioProbe = probe
  const play = HTMLAudioElement.prototype.play
  HTMLAudioElement.prototype.play = function () {
    probe.elements.add(this)
    this.addEventListener('playing', () => probe.startTimes.push(Date.now()), { once: true })
    return play.call(this)
  }
}

/** Returns the page's audio elements that are playing. */
export function getPlayingAudio(page: Page): Promise<AudioSnapshot[]> {
  return page.evaluate(() =>
    [...window.audioProbe.elements]
      .filter((element) => !element.paused && element.currentSrc !== '')
      .map(({ currentSrc, volume, currentTime }) => ({
        source: currentSrc,
        volume,
        positionSec: currentTime,
      })),
  )
}

/** Returns the summed volume of the playing elements; 0 is silence. */
export async function getOutputVolume(page: Page): Promise<number> {
  const elements = await getPlayingAudio(page)
  return elements.reduce((sum, element) => sum + element.volume, 0)
}

/** Returns the addresses of the audible elements, joined by spaces. */
export async function getAudibleSources(page: Page): Promise<string> {
  const elements = await getPlayingAudio(page)
  return elements
    .filter((element) => element.volume > 0 && element.positionSec > 0)
    .map((element) => element.source)
    .join(' ')
}
