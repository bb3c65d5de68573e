import type { AppContext } from '../../context';

export async function learnRideSpeeds(context: AppContext, rideId: string): Promise<void> {
  context.logger.debug({ rideId }, 'Learning speeds');
}
