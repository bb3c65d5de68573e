import { InMemoryStorage } from '../../test/fakes/fakeSystem';
import { MAX_QUEUED_SAMPLE_COUNT, SampleQueue } from './sampleQueue';

async function openQueue(storage: InMemoryStorage, ownerId = 'driver') {
  const queue = new SampleQueue(storage);
  await queue.open(ownerId);
  return queue;
}

/** The samples have the times 1 to `sampleCount`. */
async function createQueue(sampleCount: number) {
  const storage = new InMemoryStorage();
  const queue = await openQueue(storage);
  for (let ts = 1; ts <= sampleCount; ts++) await queue.addSample({ lat: -17, lng: -50, ts });
  return { storage, queue };
}

it('reopens with the samples that were not removed', async () => {
  const { storage, queue } = await createQueue(150);
  await queue.removeSamples(queue.listSamples().slice(1, -1));

  const reopenedQueue = await openQueue(storage);

  expect(reopenedQueue.listSamples().map(({ ts }) => ts)).toEqual([1, 150]);
});

it('drops the oldest samples past its limit', async () => {
  const { storage } = await createQueue(MAX_QUEUED_SAMPLE_COUNT + 1);

  const samples = (await openQueue(storage)).listSamples();

  expect(samples.length).toBeLessThanOrEqual(MAX_QUEUED_SAMPLE_COUNT);
  expect(samples.at(-1)?.ts).toBe(MAX_QUEUED_SAMPLE_COUNT + 1);
});

it('makes one small write for a sample, whatever the backlog', async () => {
  const { storage, queue } = await createQueue(1_000);
  const setItem = jest.spyOn(storage, 'setItem');

  await queue.addSample({ lat: -17, lng: -50, ts: 1_001 });

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0]?.[1].length).toBeLessThan(2_500);
});

it('stores a sample whose write failed with the next one', async () => {
  const { storage, queue } = await createQueue(0);
  storage.failingWriteCount = 2;
  await queue.addSample({ lat: -17, lng: -50, ts: 1 });

  await queue.addSample({ lat: -17, lng: -50, ts: 2 });

  expect((await openQueue(storage)).listSamples()).toHaveLength(2);
});

it("erases another user's samples", async () => {
  const { storage } = await createQueue(100);

  const queue = await openQueue(storage, 'otherDriver');

  expect(queue.listSamples()).toEqual([]);
  expect(storage.items.size).toBe(0);
});
