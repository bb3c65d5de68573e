import { ingestSample } from '../services/stream/sampleIngestion';
import type { EventHandlers } from './socketTypes';

export const locationEventHandlers = {
  'driver:location': ingestSample,
  'passenger:location': ingestSample,
} satisfies Partial<EventHandlers>;
