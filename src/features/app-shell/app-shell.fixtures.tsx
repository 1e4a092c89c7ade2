import { defineFixtures, noop } from '@/lib/fixtures'

import { CrashView } from './CrashView'
import { NotFoundView } from './NotFoundView'

export const crash = defineFixtures(CrashView, { default: { onRetry: noop } })

export const notFound = defineFixtures(NotFoundView, { default: { onGoHome: noop } })
