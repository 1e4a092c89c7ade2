import type { ConfigContext } from 'expo/config'

import createConfig from '../app.config'

const CONTEXT = { config: {} } as ConfigContext
const TEST_NODE_ENV = process.env.NODE_ENV

function createReleaseConfig(apiUrl: string) {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })
  return createConfig(CONTEXT)
}

afterEach(() => void Object.assign(process.env, { NODE_ENV: TEST_NODE_ENV }))

it.each(['', 'http://localhost:8000'])('fails a release build for the address "%s"', (apiUrl) => {
  expect(() => createReleaseConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL')
})

it('passes a release build for an https address', () => {
  expect(() => createReleaseConfig('https://api.example.com')).not.toThrow()
})
