import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { promisify } from 'node:util'

import sirv from 'sirv'

import { EXPO_CLI_PATH, PREVIEW_PROJECT_DIRECTORY } from './paths'

export type PreviewServer = { url: string; close: () => void }

/** Bundles the browser preview (the dev entry) into `outputDirectory`. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )
}

/** Serves an exported preview on an ephemeral loopback port. */
export async function servePreview(directory: string): Promise<PreviewServer> {
  const server = createServer(sirv(directory, { single: true, dotfiles: true, etag: true }))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  return {
    url: `http://127.0.0.1:${port}`,
    close: () => {
      server.closeAllConnections()
      server.close()
    },
  }
}
