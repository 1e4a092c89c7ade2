import { microphone } from './microphone'

const mockRecorder = {
  onAudioReady: jest.fn((_options: object, _callback: (event: object) => void) => ({
    status: 'success',
  })),
  onError: jest.fn(),
  clearOnAudioReady: jest.fn(),
  clearOnError: jest.fn(),
  start: jest.fn(async () => ({ status: 'success', message: '' })),
  stop: jest.fn(async () => {}),
}

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('react-native-audio-api', () => ({ AudioRecorder: jest.fn(() => mockRecorder) }))

const listener = { onSamples: jest.fn(), onError: jest.fn() }

it('asks for mono samples at 16 kHz', async () => {
  await microphone.open(listener)

  expect(mockRecorder.onAudioReady.mock.lastCall?.[0]).toMatchObject({
    sampleRate: 16_000,
    channelCount: 1,
  })
})

it('passes on only the filled part of a buffer', async () => {
  await microphone.open(listener)
  const buffer = { getChannelData: () => Float32Array.of(0.5, 0.25, 0) }

  mockRecorder.onAudioReady.mock.lastCall?.[1]({ buffer, numFrames: 2 })

  expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, 0.25))
})

it('rejects when the recorder reports that it did not start', async () => {
  mockRecorder.start.mockResolvedValueOnce({ status: 'error', message: 'No input' })

  await expect(microphone.open(listener)).rejects.toThrow('No input')
})

it('starts the next recorder only after the previous one has stopped', async () => {
  let finishStop = () => {}
  mockRecorder.stop.mockReturnValueOnce(new Promise((resolve) => (finishStop = resolve)))
  const close = await microphone.open(listener)
  close()

  const reopening = microphone.open(listener)
  await new Promise(setImmediate)
  const startCountBeforeStop = mockRecorder.start.mock.calls.length
  finishStop()
  await reopening

  expect([startCountBeforeStop, mockRecorder.start.mock.calls.length]).toEqual([1, 2])
})
