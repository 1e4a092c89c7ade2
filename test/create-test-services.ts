import type { Services } from '@/services/services'

import { FakeOutputPicker } from './fakes/FakeOutputPicker'
import { createMemoryStorage } from './fakes/memory-storage'

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    deviceKind: 'phone',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    OutputPicker: FakeOutputPicker,
    ...overrides,
  }
}
