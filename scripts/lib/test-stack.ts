import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import getPort from 'get-port'

import { dropDatabase, startDevServer } from './dev-server'
import { exportPreview, servePreview } from './preview'

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/postgres'

export type TestServer = { apiUrl: string; stop: () => Promise<void> }
export type TestStack = TestServer & { previewUrl: string }

/** Returns the address of a uniquely named database on the PostgreSQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = `/tiptoe_e2e_${randomBytes(4).toString('hex')}`
  return url.href
}

/** Starts the real server on a temporary database and media directory. */
export async function startTestServer(): Promise<TestServer> {
  const databaseUrl = createTestDatabaseUrl()
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tiptoe-media-'))
  const server = await startDevServer({
    port: await getPort(),
    env: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, PRERENDER_CATALOG: 'false' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  return {
    apiUrl: server.url,
    stop: async () => {
      await server.stop()
      dropDatabase(databaseUrl)
      await rm(mediaDirectory, { recursive: true })
    },
  }
}

/**
 * Starts a test server and serves the browser preview.
 * `PREVIEW_DIRECTORY` names an existing export, which skips bundling.
 */
export async function startTestStack(): Promise<TestStack> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tiptoe-preview-'))
  const previewDirectory = process.env.PREVIEW_DIRECTORY ?? temporaryDirectory
  if (previewDirectory === temporaryDirectory) await exportPreview(previewDirectory)
  const server = await startTestServer()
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
