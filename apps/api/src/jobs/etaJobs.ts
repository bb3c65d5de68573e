import type { AppContext } from '../context';
import { learnRideSpeeds } from '../services/eta/speedLearning';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace GraphileWorker {
    interface Tasks {
      learnRideSpeeds: { rideId: string };
    }
  }
}

export const etaJobHandlers = {
  learnRideSpeeds: (context: AppContext, { rideId }: { rideId: string }) =>
    learnRideSpeeds(context, rideId),
};
