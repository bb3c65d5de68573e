import type { UserSocket } from './socketTypes';

const RIDE_ROOM_PREFIX = 'ride:';

export const OPERATORS_ROOM = 'operators';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getRideRoom(rideId: string): string {
  return RIDE_ROOM_PREFIX + rideId;
}

/** Leaves `socket` in the room of `rideId` and of no other ride. */
export function setRideRoom(socket: UserSocket, rideId: string | null): void {
  for (const room of [...socket.rooms]) {
    if (room.startsWith(RIDE_ROOM_PREFIX)) void socket.leave(room);
  }
  if (rideId) void socket.join(getRideRoom(rideId));
}

/** Gives `socket` the rooms that its caller may hear, and takes away the others. */
export function assignRooms(socket: UserSocket): void {
  const { caller, rideId } = socket.data;
  void socket.join(getUserRoom(caller.userId));
  if (caller.role === 'operator' && !caller.isSuspended) {
    // An operator keeps the ride room chosen with `ride:join`.
    void socket.join(OPERATORS_ROOM);
    return;
  }
  void socket.leave(OPERATORS_ROOM);
  setRideRoom(socket, rideId);
}
