import type { LiveSharedRide } from '@pertinho/shared';

export const SAMPLE_TIME_MS = Date.UTC(2027, 0, 1, 12);

/** Returns an accepted ride whose car is 500 m into a 2 km route, 4 minutes from the pickup. */
export function createLiveRide(fields: Partial<LiveSharedRide> = {}): LiveSharedRide {
  return {
    state: 'live',
    serverTimeMs: SAMPLE_TIME_MS,
    cityId: crypto.randomUUID(),
    status: 'accepted',
    emergency: null,
    driverFirstName: 'Carlos',
    vehicle: {
      category: 'moto',
      make: 'Honda',
      model: 'CG',
      colour: 'Preta',
      plate: 'ABC1D23',
      year: 2020,
    },
    target: { lat: -17.8, lng: -50.9, label: 'Rua 15, 120' },
    routeId: 1,
    route: { id: 1, leg: 'pickup', polyline: '', lengthM: 2000 },
    tracking: {
      lat: -17.81,
      lng: -50.9,
      ts: SAMPLE_TIME_MS,
      accuracyM: 8,
      speedMps: 10,
      headingDeg: 0,
      routeId: 1,
      offsetM: 500,
      etaS: 240,
    },
    positionSource: 'driver',
    ...fields,
  };
}
