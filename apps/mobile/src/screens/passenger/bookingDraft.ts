import type { Address, Leg, LocationSample, Position } from '@pertinho/shared';

// Beyond this the driver could be sent to another block, so the passenger types the pickup.
const MAX_PICKUP_ACCURACY_M = 100;

/** The ends of a ride as chosen so far. A pickup with no label is the phone's position. */
export interface BookingDraft {
  pickup?: Address | Position;
  destination?: Address;
}

export interface PinPickerParams {
  draft: BookingDraft;
  field: Leg;
  initialPosition: Position;
}

export function isAddress(pickup: Address | Position): pickup is Address {
  return 'label' in pickup;
}

export function getAutomaticPickup(sample: LocationSample | null): Position | undefined {
  if (!sample || (sample.accuracyM ?? 0) > MAX_PICKUP_ACCURACY_M) return undefined;
  return { lat: sample.lat, lng: sample.lng };
}
