import path from 'node:path'
import { compileFunction } from 'node:vm'

import { buildSync } from 'esbuild'

const GLOBAL_NAMES = [
  'require',
  'self',
  'fetch',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'getWallTime',
  'getMonotonicTime',
  'getRandomFraction',
  'createTimeoutSignal',
] as const

export type AppGlobals = Record<(typeof GLOBAL_NAMES)[number], unknown>

/** Evaluates the bundle again, so that each app process has its own stores and libraries. */
export type LoadApp<Exports> = (globals: AppGlobals) => Exports

/** Bundles `entryName` with every source of time, randomness and network access left open. */
export function bundleApp<Exports>(entryName: string): LoadApp<Exports> {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, entryName)],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'appExports',
    platform: 'browser',
    external: ['react-native', 'expo-crypto'],
    define: {
      'Date.now': 'getWallTime',
      'performance.now': 'getMonotonicTime',
      'Math.random': 'getRandomFraction',
      'AbortSignal.timeout': 'createTimeoutSignal',
      'process.env.NODE_ENV': '"production"',
    },
  })
  const source = `${outputFiles[0]!.text}; return appExports`
  const evaluate = compileFunction(source, GLOBAL_NAMES, { filename: entryName })
  return (globals) => evaluate(...GLOBAL_NAMES.map((name) => globals[name]))
}
