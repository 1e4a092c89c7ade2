import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import getPort from 'get-port'

import { type DevServer, dropDatabase, startDevServer } from './dev-server'
import { exportPreview, servePreview } from './preview'

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/postgres'

export type TestServer = { apiUrl: string; stop: () => Promise<void> }
export type RestartableServer = TestServer & {
  /** Adds a process on the same database and media directory. */
  startProcess: (port: number) => Promise<DevServer>
  kill: () => Promise<void>
  restart: () => Promise<DevServer>
}
export type TestStack = TestServer & { previewUrl: string }

/** Returns the address of a uniquely named database on the PostgreSQL server of `DATABASE_URL`. */
function createTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = `/tiptoe_e2e_${randomBytes(4).toString('hex')}`
  return url.href
}

/** Starts the real server on a temporary database and media directory. */
export async function startTestServer(
  settings: Record<string, string> = {},
): Promise<RestartableServer> {
  const databaseUrl = createTestDatabaseUrl()
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tiptoe-media-'))
  const env = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PRERENDER_CATALOG: 'false',
    ...settings,
  }
  const processes: DevServer[] = []

  async function startProcess(port: number): Promise<DevServer> {
    const server = await startDevServer({ port, env, stdio: ['ignore', 'ignore', 'inherit'] })
    processes.push(server)
    return server
  }

  async function stopProcesses(signal?: NodeJS.Signals): Promise<void> {
    await Promise.all(processes.splice(0).map((server) => server.stop(signal)))
  }

  const firstPort = await getPort()
  const { url } = await startProcess(firstPort)
  return {
    apiUrl: url,
    startProcess,
    kill: () => stopProcesses('SIGKILL'),
    restart: () => startProcess(firstPort),
    stop: async () => {
      await stopProcesses()
      dropDatabase(databaseUrl)
      await rm(mediaDirectory, { recursive: true })
    },
  }
}

/**
 * Starts a test server and serves the browser preview.
 * `PREVIEW_DIRECTORY` names an existing export, which skips bundling.
 */
export async function startTestStack(
  startServer: () => Promise<TestServer> = startTestServer,
): Promise<TestStack> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tiptoe-preview-'))
  const previewDirectory = process.env.PREVIEW_DIRECTORY ?? temporaryDirectory
  if (previewDirectory === temporaryDirectory) await exportPreview(previewDirectory)
  const server = await startServer()
  const preview = await servePreview(previewDirectory)
  return {
    apiUrl: server.apiUrl,
    previewUrl: preview.url,
    stop: async () => {
      preview.close()
      await server.stop()
      await rm(temporaryDirectory, { recursive: true })
    },
  }
}
