import { SAMPLE_INTERVAL_MS, locationSampleSchema, type LocationSample } from '@pertinho/shared';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStorage } from '../device/types';
import { createStoredValue } from '../store/storedValue';
import type { TimeCorrection } from './serverClock';

/** Twelve hours of samples, about 1 MB. Past it the oldest chunk is dropped. */
export const MAX_QUEUED_SAMPLE_COUNT = (12 * 60 * 60_000) / SAMPLE_INTERVAL_MS;
const CHUNK_SIZE = 60;
const MAX_CHUNK_COUNT = MAX_QUEUED_SAMPLE_COUNT / CHUNK_SIZE;

const indexSchema = z.object({ ownerId: z.string(), chunkIds: z.array(z.int()) });
const chunkSchema = z.array(locationSampleSchema);

interface Chunk {
  id: number;
  samples: LocationSample[];
}

/** The unacknowledged samples of one user. Adding one rewrites a single chunk, not the backlog. */
export class SampleQueue {
  private readonly storedIndex;
  private ownerId: string | null = null;
  private chunks: Chunk[] = [];
  private savedChunkIds: number[] = [];

  constructor(private readonly storage: KeyValueStorage) {
    this.storedIndex = createStoredValue(storage, 'pertinho.samples', indexSchema);
  }

  /** Loads the samples of `ownerId`, and erases those of any other user. */
  async open(ownerId: string | null): Promise<void> {
    const index = await this.storedIndex.read();
    const chunkIds = index?.chunkIds ?? [];
    if (index?.ownerId === ownerId) {
      this.chunks = await Promise.all(
        chunkIds.map(async (id) => ({ id, samples: (await this.getStoredChunk(id).read()) ?? [] })),
      );
    } else {
      this.chunks = [];
      await Promise.all(chunkIds.map((id) => this.getStoredChunk(id).remove()));
      await this.storedIndex.remove();
    }
    this.ownerId = ownerId;
    this.savedChunkIds = this.chunks.map((chunk) => chunk.id);
  }

  /** Empties the queue in memory and leaves it in storage. */
  close(): void {
    this.ownerId = null;
    this.chunks = [];
  }

  /** Returns the samples in the order that they were added. */
  listSamples(): LocationSample[] {
    return this.chunks.flatMap((chunk) => chunk.samples);
  }

  addSample(sample: LocationSample): Promise<void> {
    const chunks = [...this.chunks];
    const lastChunk = chunks.pop() ?? { id: 0, samples: [] };
    if (lastChunk.samples.length < CHUNK_SIZE) {
      chunks.push({ id: lastChunk.id, samples: [...lastChunk.samples, sample] });
    } else {
      chunks.push(lastChunk, { id: lastChunk.id + 1, samples: [sample] });
    }
    return this.saveChunks(chunks.slice(-MAX_CHUNK_COUNT));
  }

  /** `samples` are elements of `listSamples()`. */
  removeSamples(samples: LocationSample[]): Promise<void> {
    const removedSamples = new Set(samples);
    const chunks = this.chunks.map((chunk) => {
      const keptSamples = chunk.samples.filter((sample) => !removedSamples.has(sample));
      return keptSamples.length < chunk.samples.length ? { ...chunk, samples: keptSamples } : chunk;
    });
    // The last chunk stays when empty, so that a connected phone never rewrites the index.
    return this.saveChunks(
      chunks.filter((chunk, index) => chunk.samples.length > 0 || index === chunks.length - 1),
    );
  }

  correctTimes(correctTime: TimeCorrection): Promise<void> {
    // In place, because an upload in flight identifies its samples by reference.
    for (const sample of this.listSamples()) sample.ts = correctTime(sample.ts);
    return this.saveChunks(this.chunks.map((chunk) => ({ ...chunk })));
  }

  private getStoredChunk(id: number) {
    return createStoredValue(this.storage, `pertinho.samples.${id}`, chunkSchema);
  }

  /** Replaces the chunks, and writes only what differs. */
  private async saveChunks(chunks: Chunk[]): Promise<void> {
    const { ownerId, chunks: previousChunks } = this;
    if (ownerId === null) return;
    this.chunks = chunks;
    const chunkIds = chunks.map((chunk) => chunk.id);
    const changedChunks = chunks.filter((chunk) => !previousChunks.includes(chunk));
    const removedChunks = previousChunks.filter((chunk) => !chunkIds.includes(chunk.id));
    await Promise.all([
      ...removedChunks.map(({ id }) => this.getStoredChunk(id).remove()),
      this.saveIndex(ownerId, chunkIds),
      ...changedChunks.map(({ id, samples }) => this.getStoredChunk(id).write(samples)),
    ]);
  }

  private async saveIndex(ownerId: string, chunkIds: number[]): Promise<void> {
    if (shallow(chunkIds, this.savedChunkIds)) return;
    this.savedChunkIds = chunkIds;
    if (!(await this.storedIndex.write({ ownerId, chunkIds }))) this.savedChunkIds = [];
  }
}
