import type {
  HubSession,
  NurseryDetails,
  RoutineDetails,
  UserSession,
} from '@/api/generated/types.gen'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

export const USER_SESSION: UserSession = {
  token: 'user-token',
  user: {
    id: 'user-1',
    email: 'parent@example.com',
    displayName: 'parent',
    createdAt: '2027-01-01T00:00:00Z',
  },
}

export const HUB_SESSION: HubSession = { token: 'hub-token', hubId: 'hub-1' }

export const NURSERY: NurseryDetails = { ...SAMPLE_NURSERY, name: 'Nursery A' }

export const ROUTINE: RoutineDetails = {
  id: 'routine-1',
  name: 'Bedtime',
  soundId: 'night-rain',
  volume: 0.3,
  timerMin: 60,
  allNight: false,
  fadeSec: 120,
  isQuick: false,
}
