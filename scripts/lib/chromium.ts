import type { LaunchOptions } from '@playwright/test'
import which from 'which'

/** Returns launch options for the system's Chromium: `CHROMIUM_PATH`, else `chromium` on PATH. */
export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true })
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.')
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // A phone plays audio without a preceding gesture.
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      // Lets two pages connect on a machine without a network.
      '--allow-loopback-in-peer-connection',
      ...extraArguments,
    ],
  }
}
