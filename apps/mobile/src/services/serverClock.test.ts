import { FakeAppState, InMemoryStorage } from '../../test/fakes/fakeSystem';
import { ServerClock, type TimeCorrection } from './serverClock';

const SERVER_TIME_MS = Date.UTC(2027, 0, 8);
const HOUR_MS = 60 * 60_000;

/** The phone's wall clock starts an hour ahead of the server's. */
function createClock(storage = new InMemoryStorage()) {
  const time = { wallMs: SERVER_TIME_MS + HOUR_MS, monotonicMs: 0 };
  const appState = new FakeAppState();
  const corrections: TimeCorrection[] = [];
  const deviceClock = {
    getWallTimeMs: () => time.wallMs,
    getMonotonicTimeMs: () => time.monotonicMs,
  };
  const clock = new ServerClock({ clock: deviceClock, appState, storage }, (correction) =>
    corrections.push(correction),
  );
  const measureOffset = (serverTimeMs: number, roundTripMs = 0) =>
    clock.measureOffset(async () => {
      time.wallMs += roundTripMs;
      time.monotonicMs += roundTripMs;
      return { serverTimeMs };
    });
  return { clock, time, appState, storage, corrections, measureOffset };
}

async function createMeasuredClock() {
  const fixture = createClock();
  await fixture.measureOffset(SERVER_TIME_MS);
  return fixture;
}

it("adds half of the round trip to the server's time", async () => {
  const { clock, measureOffset } = createClock();

  await measureOffset(SERVER_TIME_MS, 400);

  expect(clock.getNowMs()).toBe(SERVER_TIME_MS + 200);
});

it('keeps an estimate that a slow response does not contradict', async () => {
  const { clock, measureOffset } = await createMeasuredClock();

  await measureOffset(SERVER_TIME_MS + 100, 8_000);

  expect(clock.getNowMs()).toBe(SERVER_TIME_MS + 8_000);
});

it.each([HOUR_MS, -HOUR_MS])('ignores a step of %i ms in the foreground', async (stepMs) => {
  const { clock, time } = await createMeasuredClock();

  time.wallMs += stepMs;

  expect(clock.getNowMs()).toBe(SERVER_TIME_MS);
});

it.each([
  [4_000, true],
  [HOUR_MS, false],
])('counts a sleep of %i ms, after which verified is %s', async (sleepMs, isVerified) => {
  const { clock, time } = await createMeasuredClock();
  clock.recordBackgroundEntry();

  time.wallMs += sleepMs;

  expect(clock.getNowMs()).toBe(SERVER_TIME_MS + sleepMs);
  expect(clock.isVerified()).toBe(isVerified);
});

it('corrects only the times after a step that it took for sleep', async () => {
  const { clock, time, appState, corrections, measureOffset } = await createMeasuredClock();
  const timeBeforeStepMs = clock.getNowMs();
  appState.setForeground(false);
  time.monotonicMs += 5_000;
  time.wallMs += 5_000 + HOUR_MS;
  const timeAfterStepMs = clock.getNowMs();

  await measureOffset(SERVER_TIME_MS + 5_000);

  const correctedTimes = [timeBeforeStepMs, timeAfterStepMs].map(corrections.at(-1)!);
  expect(correctedTimes).toEqual([SERVER_TIME_MS, SERVER_TIME_MS + 5_000]);
});

it("uses the last launch's offset before any measurement", async () => {
  const { clock } = createClock((await createMeasuredClock()).storage);

  await clock.restoreOffset(0);

  expect(clock.getNowMs()).toBe(SERVER_TIME_MS);
});

it('starts after the queued entries when the wall clock stepped back between launches', async () => {
  const { clock, time } = createClock((await createMeasuredClock()).storage);
  time.wallMs -= HOUR_MS;

  await clock.restoreOffset(SERVER_TIME_MS);

  expect(clock.getNowMs()).toBeGreaterThan(SERVER_TIME_MS);
});

it.each([
  ['the wall clock', SERVER_TIME_MS + HOUR_MS - 2_000],
  ['the satellites', SERVER_TIME_MS - 2_000],
])('converts a reading time from %s', async (_source, readingTimeMs) => {
  const { clock } = await createMeasuredClock();

  expect(clock.convertReadingTime(readingTimeMs)).toBe(SERVER_TIME_MS - 2_000);
});
