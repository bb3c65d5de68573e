import { clientEvents, translateFieldError } from '@pertinho/shared';
import { z } from 'zod';
import { ApiError } from '../api/apiError';
import type { KeyValueStorage } from '../device/types';
import type { AppStore, OutboxEntry } from '../store/appStore';
import { createStoredValue } from '../store/storedValue';
import { getLanguage } from '../translations';
import type { TimeCorrection } from './serverClock';

const outboxSchema = z.object({
  ownerId: z.string(),
  entries: z.array(
    z.discriminatedUnion('event', [
      z.object({ event: z.literal('ride:command'), body: clientEvents['ride:command'].body }),
      z.object({ event: z.literal('chat:send'), body: clientEvents['chat:send'].body }),
      z.object({ event: z.literal('emergency:alert'), body: clientEvents['emergency:alert'].body }),
    ]),
  ),
});

/** The unacknowledged commands of one user: `outbox` in the store, and its copy in storage. */
export class Outbox {
  private readonly storedOutbox;
  private ownerId: string | null = null;

  constructor(
    private readonly store: AppStore,
    storage: KeyValueStorage,
  ) {
    this.storedOutbox = createStoredValue(storage, 'pertinho.outbox', outboxSchema);
  }

  /** Loads the entries of `ownerId`, and erases those of any other user. */
  async open(ownerId: string | null): Promise<void> {
    const stored = await this.storedOutbox.read();
    if (stored?.ownerId !== ownerId) await this.storedOutbox.remove();
    this.ownerId = ownerId;
    this.store.setState({ outbox: stored?.ownerId === ownerId ? stored.entries : [] });
  }

  /** Stops writing to storage, so that the entries stay there when the store is reset. */
  close(): void {
    this.ownerId = null;
  }

  /** Rejects an entry that breaks its contract, which would make the stored copy unreadable. */
  async addEntry(entry: OutboxEntry): Promise<void> {
    const result = outboxSchema.shape.entries.element.safeParse(entry);
    if (!result.success) {
      const message = translateFieldError(result.error.issues[0]?.message ?? '', getLanguage());
      throw new ApiError({ code: 'VALIDATION_FAILED', message });
    }
    await this.saveEntries([...this.listEntries(), result.data]);
  }

  removeEntry({ body }: OutboxEntry): Promise<void> {
    const entries = this.listEntries();
    return this.saveEntries(entries.filter((entry) => entry.body.clientId !== body.clientId));
  }

  correctTimes(correctTime: TimeCorrection): Promise<void> {
    const correctEntry = <Entry extends OutboxEntry>(entry: Entry): Entry => ({
      ...entry,
      body: { ...entry.body, occurredAtMs: correctTime(entry.body.occurredAtMs) },
    });
    return this.saveEntries(this.listEntries().map(correctEntry));
  }

  listEntries(): OutboxEntry[] {
    return this.store.getState().outbox;
  }

  private async saveEntries(entries: OutboxEntry[]): Promise<void> {
    if (this.ownerId === null) return;
    const pendingWrite = this.storedOutbox.write({ ownerId: this.ownerId, entries });
    this.store.setState({ outbox: entries });
    await pendingWrite;
  }
}
