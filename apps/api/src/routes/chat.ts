import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { listRideMessages, sendMessage } from '../services/chat';
import type { MountRoute } from './contractRouter';

export function mountChatRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.listMessages, ({ caller, params }) =>
    listRideMessages(context, caller, params.rideId),
  );
  mountRoute(apiRoutes.sendMessage, ({ caller, body }) => sendMessage(context, caller, body));
}
