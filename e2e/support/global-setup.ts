import { startTestStack } from '../../scripts/lib/test-stack'

/** Starts the stack, publishes its addresses to the workers and returns the teardown. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  const stack = await startTestStack()
  process.env.E2E_API_URL = stack.apiUrl
  process.env.E2E_PREVIEW_URL = stack.previewUrl
  return stack.stop
}
