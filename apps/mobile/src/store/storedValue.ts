import type { z } from 'zod';
import type { KeyValueStorage } from '../device/types';

/**
 * A JSON value under `key`. A failed write does not reject: the value stays in memory, so a phone
 * with a full disk still sends it, and the next write replaces the whole value.
 */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
) {
  return {
    /** Returns null for a missing or corrupt value, and rejects if the storage is unreadable. */
    async read(): Promise<Value | null> {
      const json = await storage.getItem(key);
      try {
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    /** Resolves to whether the write succeeded. */
    write: (value: Value) =>
      storage.setItem(key, JSON.stringify(value)).then(
        () => true,
        () => false,
      ),
    remove: () => storage.removeItem(key).catch(() => {}),
  };
}
