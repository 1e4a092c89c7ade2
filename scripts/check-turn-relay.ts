import { type ChildProcess, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'

import { expect, type Page } from '@playwright/test'
import getPort from 'get-port'
import which from 'which'

import { openTab } from '../e2e/support/controls'
import {
  enableCapture,
  getConnectionStats,
  getIncomingCounter,
  getLivePill,
  installMediaProbe,
  setListening,
} from '../e2e/support/monitor'
import { runWithPairedDevices } from './lib/paired-devices'

const TIMEOUT = { timeout: 20_000 }

/** Starts a coturn that listens, relays and reaches peers on loopback only. */
function startCoturn(port: number, secret: string): ChildProcess {
  const options = [
    '-n',
    '--listening-ip=127.0.0.1',
    `--listening-port=${port}`,
    '--relay-ip=127.0.0.1',
    '--allow-loopback-peers',
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    '--allowed-peer-ip=127.0.0.1',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=tiptoe.localhost',
    '--no-cli',
    '--no-tls',
    '--no-dtls',
    '--pidfile=',
    '--log-file=stdout',
  ]
  return spawn(which.sync('turnserver'), options, { stdio: ['ignore', 'ignore', 'inherit'] })
}

async function getCandidateTypes(page: Page): Promise<unknown[]> {
  const reports = await getConnectionStats(page)
  const candidates = reports.filter(({ type }) => type === 'local-candidate')
  return [...new Set(candidates.map(({ candidateType }) => candidateType))]
}

async function checkRelay(hub: Page, remote: Page): Promise<void> {
  for (const page of [hub, remote]) await installMediaProbe(page, { iceTransportPolicy: 'relay' })
  await enableCapture(hub, 'Camera', 'Microphone')

  await openTab(remote, 'Monitor')
  await expect(getLivePill(remote)).toBeVisible(TIMEOUT)
  await setListening(remote, true)

  await expect
    .poll(() => getIncomingCounter(remote, 'audio', 'totalAudioEnergy'), TIMEOUT)
    .toBeGreaterThan(0)
  expect(await getCandidateTypes(hub)).toEqual(['relay'])
  expect(await getCandidateTypes(remote)).toEqual(['relay'])
}

async function main(): Promise<void> {
  const port = await getPort({ host: '127.0.0.1' })
  const secret = randomBytes(32).toString('hex')
  const coturn = startCoturn(port, secret)
  // The server inherits these.
  process.env.TURN_URLS = `turn:127.0.0.1:${port}`
  process.env.TURN_SECRET = secret
  try {
    await runWithPairedDevices(checkRelay)
    console.log('Picture and sound arrived through coturn, with relay candidates only.')
  } finally {
    coturn.kill()
  }
}

void main()
