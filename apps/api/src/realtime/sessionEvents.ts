import { getVisibleRide } from '../services/rides/rideAccess';
import { getRideRoom, setRideRoom } from './rooms';
import { reloadSession } from './socketAuthentication';
import type { EventHandlers } from './socketTypes';

export const sessionEventHandlers = {
  async 'auth:renew'(context, _caller, { token }, socket) {
    await reloadSession(context, socket, token);
    return null;
  },

  'clock:sync': (context) => Promise.resolve({ serverTimeMs: context.clock.getNowMs() }),

  async 'ride:join'(context, caller, { rideId }, socket) {
    // An operator joins before the read, so that no change falls between the two. A party's room
    // always follows that party's own ride.
    if (caller.role === 'operator') setRideRoom(socket, rideId);
    else await reloadSession(context, socket);
    return context.tracking.getSnapshot(await getVisibleRide(context.pool, caller, rideId));
  },

  async 'ride:leave'(_context, _caller, { rideId }, socket) {
    await socket.leave(getRideRoom(rideId));
    return null;
  },
} satisfies Partial<EventHandlers>;
