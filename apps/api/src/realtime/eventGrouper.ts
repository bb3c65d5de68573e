import { setImmediate, setTimeout as delay } from 'node:timers/promises';

const GROUP_DELAY_MS = 20;
/** With fewer sockets a group would hold one sample, and the delay would save nothing. */
const MIN_SOCKET_COUNT = 1_000;

export interface EventGrouper {
  /** Returns a promise that all callers of the current group share, or nothing on a quiet server. */
  joinGroup(): Promise<void> | undefined;
  /** Resolves once the handlers of the current group, if there is one, have started. */
  waitUntilIdle(): Promise<void>;
}

/** Lets frequent events run back to back, on warm CPU caches, rather than each on its arrival. */
export function createEventGrouper(getSocketCount: () => number): EventGrouper {
  let group: Promise<void> | undefined;

  async function openGroup(): Promise<void> {
    await delay(GROUP_DELAY_MS);
    group = undefined;
  }

  return {
    joinGroup() {
      if (getSocketCount() >= MIN_SOCKET_COUNT) group ??= openGroup();
      return group;
    },
    async waitUntilIdle() {
      await group;
      await setImmediate();
    },
  };
}
