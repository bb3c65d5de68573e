import { setTimeout as delay } from 'node:timers/promises';
import type { UserSample } from '../../database/repositories/locations';
import { RateLimitError } from '../../errors/appErrors';

// A busy server waits longer and writes larger batches. A quiet one acknowledges almost at once.
const DELAY_PER_SENDER_MS = 10;
const MAX_BATCH_DELAY_MS = 500;
/** Bounds memory while the database is slow. A phone keeps a refused sample and sends it again. */
const MAX_BATCH_SAMPLE_COUNT = 20_000;

interface Batch {
  samples: UserSample[];
  senderCount: number;
  commit: Promise<void>;
}

export interface SampleWriter {
  /** Adds `samples` to the next batch. Resolves after its commit, and rejects if it fails. */
  writeSamples(samples: UserSample[]): Promise<void>;
  /** Resolves once every batch so far has been written or has failed. */
  waitUntilIdle(): Promise<void>;
}

/** Groups samples into batches and passes them to `storeBatch`, one batch at a time. */
export function createSampleWriter(
  storeBatch: (samples: UserSample[]) => Promise<void>,
): SampleWriter {
  let openBatch: Batch | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let batchDelayMs = DELAY_PER_SENDER_MS;

  function createBatch(): Batch {
    const commit = Promise.all([delay(batchDelayMs), lastWrite]).then(() => {
      openBatch = undefined;
      batchDelayMs = Math.min(batch.senderCount * DELAY_PER_SENDER_MS, MAX_BATCH_DELAY_MS);
      return storeBatch(batch.samples);
    });
    const batch: Batch = { samples: [], senderCount: 0, commit };
    lastWrite = Promise.allSettled([commit]);
    return batch;
  }

  return {
    writeSamples(samples) {
      openBatch ??= createBatch();
      if (openBatch.samples.length >= MAX_BATCH_SAMPLE_COUNT) {
        return Promise.reject(new RateLimitError(MAX_BATCH_DELAY_MS));
      }
      openBatch.samples.push(...samples);
      openBatch.senderCount += 1;
      return openBatch.commit;
    },
    async waitUntilIdle() {
      await lastWrite;
    },
  };
}
