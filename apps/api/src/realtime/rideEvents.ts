import { sendMessage } from '../services/chat';
import { respondToOffer } from '../services/dispatch/offerResponses';
import { applyRideCommand } from '../services/rides/rideCommands';
import type { EventHandlers } from './socketTypes';

export const rideEventHandlers: Pick<
  EventHandlers,
  'offer:respond' | 'ride:command' | 'chat:send'
> = {
  'offer:respond': (context, caller, body) => respondToOffer(context, caller.userId, body),
  'ride:command': applyRideCommand,
  'chat:send': sendMessage,
};
