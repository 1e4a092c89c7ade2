import { TZDate } from '@date-fns/tz'
import fc from 'fast-check'

import { ROUTINE } from '../../test/api-samples'
import { listDueStarts, listUpcomingStarts, type ScheduleInput } from './schedule'

const NEW_YORK = 'America/New_York'
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]
const QUARTER_HOUR_MS = 15 * 60_000

function createInput(
  time: string,
  now: string | number,
  timeZone = NEW_YORK,
  weekdays = EVERY_DAY,
): ScheduleInput {
  return {
    routines: [{ ...ROUTINE, schedule: { time, weekdays } }],
    handledStartIds: [],
    skippedStartIds: [],
    now: new TZDate(new Date(now).getTime(), timeZone),
  }
}

const formatUtc = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 16)
const listUpcomingTimes = (input: ScheduleInput) =>
  listUpcomingStarts(input).map(({ date }) => formatUtc(date.getTime()))

/** Checks every quarter of an hour for `hourCount` hours. Returns the UTC times of the starts. */
function listStartTimes(time: string, from: string, hourCount: number, timeZone = NEW_YORK) {
  const handledStartIds: string[] = []
  return Array.from(
    { length: hourCount * 4 },
    (_, index) => Date.parse(from) + index * QUARTER_HOUR_MS,
  ).flatMap((nowMs) => {
    const ids = listDueStarts({ ...createInput(time, nowMs, timeZone), handledStartIds }).map(
      ({ id }) => id,
    )
    handledStartIds.push(...ids)
    return ids.map(() => formatUtc(nowMs))
  })
}

describe('listDueStarts', () => {
  it.each([
    ['2027-01-11T00:29:59Z', 0],
    ['2027-01-11T00:30:00Z', 1],
    ['2027-01-11T00:30:29Z', 1],
    ['2027-01-11T00:30:30Z', 0],
  ])('at %s finds %i start for 19:30 in New York', (now, count) => {
    expect(listDueStarts(createInput('19:30', now))).toHaveLength(count)
  })

  it('starts once when the clocks go forward over its time', () => {
    expect(listStartTimes('02:30', '2027-03-14T05:00Z', 6)).toEqual(['2027-03-14T07:30'])
  })

  it('starts once when the clocks go back and its time comes twice', () => {
    expect(listStartTimes('01:30', '2027-11-07T04:00Z', 6)).toHaveLength(1)
  })

  it('keeps its local time across a clock change', () => {
    expect(listUpcomingTimes(createInput('19:30', '2027-03-14T01:00Z'))).toEqual([
      '2027-03-14T23:30',
    ])
  })

  it('does not start again after the Hub moves to an earlier time zone', () => {
    const handledStartIds = listDueStarts(createInput('19:30', '2027-01-11T00:30Z')).map(
      ({ id }) => id,
    )
    const inChicago = createInput('19:30', '2027-01-11T01:30Z', 'America/Chicago')

    expect(listDueStarts({ ...inChicago, handledStartIds })).toEqual([])
  })
})

describe('listUpcomingStarts', () => {
  it('goes by the weekday on the Hub’s calendar', () => {
    const sundayOnly = createInput('19:30', '2027-01-05T12:00Z', NEW_YORK, [0])

    expect(listUpcomingTimes(sundayOnly)).toEqual(['2027-01-11T00:30'])
  })

  it('looks past a skipped start to the following week', () => {
    const input = createInput('19:30', '2027-01-10T20:00Z', NEW_YORK, [0])
    const skippedStartIds = listUpcomingStarts(input).map(({ id }) => id)

    expect(listUpcomingTimes({ ...input, skippedStartIds })).toEqual([
      '2027-01-11T00:30',
      '2027-01-18T00:30',
    ])
  })

  it('is empty for a routine without a schedule', () => {
    expect(listUpcomingStarts({ ...createInput('19:30', 0), routines: [ROUTINE] })).toEqual([])
  })

  it('announces a start that then falls due exactly once', () => {
    const inputArbitrary = fc.tuple(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      fc.constantFrom('00:00', '01:30', '02:30', '19:30', '23:59'),
      fc.constantFrom(NEW_YORK, 'Europe/London', 'Australia/Sydney', 'Asia/Kolkata'),
      fc.subarray(EVERY_DAY, { minLength: 1 }),
    )

    fc.assert(
      fc.property(inputArbitrary, ([now, time, timeZone, weekdays]) => {
        const [next] = listUpcomingStarts(createInput(time, now.getTime(), timeZone, weekdays))
        const input = createInput(time, next!.date.getTime(), timeZone, weekdays)
        const dueIds = listDueStarts(input).map(({ id }) => id)
        expect([dueIds, listDueStarts({ ...input, handledStartIds: dueIds })]).toEqual([
          [next!.id],
          [],
        ])
      }),
      { numRuns: 50 },
    )
  })
})
