import {
  apiRoutes,
  rideSchema,
  trackingRouteSchema,
  trackingUpdateSchema,
  userSchema,
  userStateSchema,
} from '@pertinho/shared';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import { applicationDraftSchema } from './applicationDraft';
import type { AppState } from './appStore';
import { createStoredValue } from './storedValue';

const cachedStateSchema = userStateSchema
  .pick({
    driverProfile: true,
    messages: true,
    shareUrl: true,
    emergency: true,
    trustedContacts: true,
  })
  .extend({
    user: userSchema,
    applicationDraft: applicationDraftSchema.nullable().catch(null),
    supportPhone: z.string().nullable(),
    ride: rideSchema.nullish(),
    route: trackingRouteSchema.nullish(),
    offeredRoute: trackingRouteSchema.nullable(),
    isRideDismissed: z.boolean(),
    refusedMessages: z.array(apiRoutes.sendMessage.body),
    readMessageCount: z.int(),
    hasNotifiedApproach: z.boolean(),
    refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
    // Going online is never resumed after a restart.
    pendingAvailability: z.literal('offline').nullable().catch(null),
  });
type CachedState = z.infer<typeof cachedStateSchema>;

const CACHED_KEYS = cachedStateSchema.keyof().options;

function flattenSnapshot(state: AppState) {
  return { ...state, ...state.snapshot };
}

/** Keeps the account and its ride in storage, so that the app opens on them with no network. */
export function createStateCache(storage: KeyValueStorage) {
  const storedState = createStoredValue(storage, 'pertinho.state', cachedStateSchema);
  // The update changes every 5 s, so it has a key of its own.
  const storedTracking = createStoredValue(
    storage,
    'pertinho.tracking',
    trackingUpdateSchema.nullable(),
  );

  return {
    async readState(): Promise<(Partial<AppState> & Pick<CachedState, 'user'>) | null> {
      const [cached, tracking] = await Promise.all([storedState.read(), storedTracking.read()]);
      if (!cached) return null;
      const { ride, route = null, ...state } = cached;
      return { ...state, snapshot: ride ? { ride, route, tracking } : null };
    },

    saveChanges(state: AppState, previousState: AppState): void {
      if (!state.user) return;
      const current = flattenSnapshot(state);
      const previous = flattenSnapshot(previousState);
      if (current.tracking !== previous.tracking) {
        void storedTracking.write(current.tracking ?? null);
      }
      if (CACHED_KEYS.some((key) => current[key] !== previous[key])) {
        const entries = CACHED_KEYS.map((key) => [key, current[key]]);
        void storedState.write(Object.fromEntries(entries));
      }
    },

    async clear(): Promise<void> {
      await Promise.all([storedState.remove(), storedTracking.remove()]);
    },
  };
}
