import { startTestStack, type TestStack } from '../../scripts/lib/test-stack'

/** Publishes the stack's addresses to the workers and returns the teardown. */
export function publishStack(stack: TestStack): () => Promise<void> {
  process.env.E2E_API_URL = stack.apiUrl
  process.env.E2E_PREVIEW_URL = stack.previewUrl
  return stack.stop
}

export default async function setUpStack(): Promise<() => Promise<void>> {
  return publishStack(await startTestStack())
}
