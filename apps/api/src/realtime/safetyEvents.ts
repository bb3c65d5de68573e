import { raiseEmergency } from '../services/safety/emergencies';
import type { EventHandlers } from './socketTypes';

export const safetyEventHandlers: Pick<EventHandlers, 'emergency:alert'> = {
  'emergency:alert': raiseEmergency,
};
