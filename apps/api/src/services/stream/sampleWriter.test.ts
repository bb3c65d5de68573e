import { describe, expect, it, vi } from 'vitest';
import { createSampleWriter } from './sampleWriter';

function createUserSample(userId: string) {
  return { userId, sample: { lat: -17.8, lng: -50.9, ts: 1_000 } };
}

describe('createSampleWriter', () => {
  it("stores concurrent senders' samples in one batch", async () => {
    const storeBatch = vi.fn().mockResolvedValue(undefined);
    const writer = createSampleWriter(storeBatch);
    const samples = [createUserSample('first'), createUserSample('second')];

    await Promise.all(samples.map((sample) => writer.writeSamples([sample])));

    expect(storeBatch.mock.calls).toEqual([[samples]]);
  });

  it('fails only the senders of a failed batch', async () => {
    const writer = createSampleWriter(vi.fn().mockRejectedValueOnce(new Error('Connection lost')));

    const [first] = await Promise.allSettled([writer.writeSamples([createUserSample('first')])]);
    const [second] = await Promise.allSettled([writer.writeSamples([createUserSample('second')])]);

    expect([first.status, second.status]).toEqual(['rejected', 'fulfilled']);
  });

  it('refuses samples while the pending batch is full', async () => {
    const writer = createSampleWriter(vi.fn());
    void writer.writeSamples(Array(20_000).fill(createUserSample('first')));

    const write = writer.writeSamples([createUserSample('second')]);

    await expect(write).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('stores the pending batch before it reports being idle', async () => {
    const storeBatch = vi.fn().mockResolvedValue(undefined);
    const writer = createSampleWriter(storeBatch);
    void writer.writeSamples([createUserSample('first')]);

    await writer.waitUntilIdle();

    expect(storeBatch).toHaveBeenCalledOnce();
  });
});
