import type { Services } from '@/services/services'

import { createMemoryStorage } from './fakes/memory-storage'

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    deviceKind: 'phone',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    ...overrides,
  }
}
