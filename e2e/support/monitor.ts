import { expect, type Locator, type Page } from '@playwright/test'

import { getSwitch, getVisibleText, openTab } from './controls'
import { pressInHubMenu } from './flows'

declare global {
  interface Window {
    mediaProbe: { connections: RTCPeerConnection[]; capturedTracks: MediaStreamTrack[] }
  }
}

/** Records the page's peer connections and captured tracks from now on. */
export async function installMediaProbe(
  page: Page,
  overrides: RTCConfiguration = {},
): Promise<void> {
  await page.evaluate((configurationOverrides) => {
    const probe: Window['mediaProbe'] = { connections: [], capturedTracks: [] }
    window.mediaProbe = probe
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Connection, [configuration]) {
        const connection = new Connection({ ...configuration, ...configurationOverrides })
        probe.connections.push(connection)
        return connection
      },
    })
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints)
      probe.capturedTracks.push(...stream.getTracks())
      return stream
    }
  }, overrides)
}

/** Returns the kinds of the capture devices that are on, sorted. */
export function getOpenCapture(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.mediaProbe.capturedTracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind }) => kind)
      .sort(),
  )
}

/** Returns the statistics of the page's latest peer connection. */
export function getConnectionStats(page: Page): Promise<Record<string, unknown>[]> {
  return page.evaluate(async () => {
    const reports: Record<string, unknown>[] = []
    const stats = await window.mediaProbe.connections.at(-1)?.getStats()
    stats?.forEach((report) => reports.push(report))
    return reports
  })
}

/** Returns a counter of the page's incoming `kind` stream, or 0 before that stream starts. */
export async function getIncomingCounter(
  page: Page,
  kind: 'audio' | 'video',
  counter: keyof RTCInboundRtpStreamStats,
): Promise<number> {
  const reports = await getConnectionStats(page)
  const stream = reports.find((report) => report.type === 'inbound-rtp' && report.kind === kind)
  return Number(stream?.[counter] ?? 0)
}

export function isIncomingAudioEnabled(page: Page): Promise<boolean | undefined> {
  return page.evaluate(
    () =>
      window.mediaProbe.connections
        .at(-1)
        ?.getReceivers()
        .find(({ track }) => track.kind === 'audio')?.track.enabled,
  )
}

export function getLivePill(remote: Page): Locator {
  return getVisibleText(remote, /^Live$/)
}

/** Turns `devices` on in the sheet behind the Hub's 3-second press. */
export async function enableCapture(
  hub: Page,
  ...devices: ('Camera' | 'Microphone')[]
): Promise<void> {
  await pressInHubMenu(hub, 'Camera and mic')
  for (const device of devices) {
    await getSwitch(hub, device).click()
    await expect(getSwitch(hub, device)).toBeChecked({ timeout: 15_000 })
  }
  await hub.keyboard.press('Escape')
}

export async function setListening(remote: Page, isListening: boolean): Promise<void> {
  await getSwitch(remote, 'Listen').click()
  await expect(getSwitch(remote, 'Listen')).toBeChecked({ checked: isListening, timeout: 15_000 })
}

/** Enables camera and microphone, and waits for the picture. Both pages get a media probe. */
export async function openMonitor(hub: Page, remote: Page): Promise<void> {
  await Promise.all([installMediaProbe(hub), installMediaProbe(remote)])
  await enableCapture(hub, 'Camera', 'Microphone')
  await openTab(remote, 'Monitor')
  await expect(getLivePill(remote)).toBeVisible()
}
