import type { AppContext } from '../context';
import { enforceSuspension } from '../services/operator/suspensions';
import { eraseAccountWhenDue } from '../services/privacy/erasure';
import { purgeExpiredData } from '../services/privacy/retention';
import { sendContactEmergencySms, sendOperatorEmergencySms } from '../services/safety/emergencySms';

interface UserPayload {
  userId: string;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace GraphileWorker {
    // Payloads hold only ids, so the queue keeps nothing that erasure would have to find.
    interface Tasks {
      sendContactEmergencySms: { emergencyId: string; contactId: string };
      sendOperatorEmergencySms: { emergencyId: string; operatorId: string };
      enforceSuspension: UserPayload;
      eraseAccount: UserPayload;
      purgeExpiredData: object;
    }
  }
}

export const accountJobHandlers = {
  sendContactEmergencySms,
  sendOperatorEmergencySms,
  enforceSuspension: (context: AppContext, { userId }: UserPayload) =>
    enforceSuspension(context, userId),
  eraseAccount: (context: AppContext, { userId }: UserPayload) =>
    eraseAccountWhenDue(context, userId),
  purgeExpiredData,
};
