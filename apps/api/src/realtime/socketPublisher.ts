import type { RealtimePublisher, UserChangeListener } from '../adapters/realtimePublisher';
import type { BaseContext } from '../context';
import { connectRedisAdapter } from './redisAdapter';
import { OPERATORS_ROOM, getRideRoom, getUserRoom } from './rooms';
import type { SocketServer } from './socketTypes';

/** Returns the publisher over `io`. With REDIS_URL set, it reaches the other processes too. */
export async function createSocketPublisher(
  io: SocketServer,
  { config, logger }: Pick<BaseContext, 'config' | 'logger'>,
) {
  const userChangeListeners: UserChangeListener[] = [];

  async function notifyListeners(userId: string | null): Promise<void> {
    await Promise.all(userChangeListeners.map(async (listener) => listener(userId)));
  }

  function notifyOtherProcesses(userId: string): void {
    if (config.REDIS_URL) io.serverSideEmit('user:changed', userId);
  }

  const closeRedisAdapter = config.REDIS_URL
    ? await connectRedisAdapter(io, config.REDIS_URL, logger, () => void notifyListeners(null))
    : undefined;
  io.on('user:changed', notifyListeners);

  const publisher: RealtimePublisher = {
    emitToRide: (rideId, name, payload) => io.to(getRideRoom(rideId)).emit(name, payload),
    createRideEmitter(rideId, excludedUserId) {
      const recipients = io.to(getRideRoom(rideId)).except(getUserRoom(excludedUserId));
      return (name, payload) => recipients.emit(name, payload);
    },
    emitToRideAndUsers: (rideId, userIds, name, payload) =>
      io.to([getRideRoom(rideId), ...userIds.map(getUserRoom)]).emit(name, payload),
    emitToUser: (userId, name, payload) => io.to(getUserRoom(userId)).emit(name, payload),
    emitToOperators: (name, payload) => io.to(OPERATORS_ROOM).emit(name, payload),
    revalidateSockets(userId) {
      notifyOtherProcesses(userId);
      return notifyListeners(userId);
    },
    notifyOtherProcesses,
    addUserChangeListener: (listener) => userChangeListeners.push(listener),
  };
  return { publisher, closePublisher: () => closeRedisAdapter?.() };
}
