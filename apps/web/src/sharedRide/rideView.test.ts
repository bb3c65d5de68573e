import type { LiveSharedRide } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { createLiveRide, SAMPLE_TIME_MS } from '../../test/liveRide';
import { createRideScene } from './rideScene';
import { createRideView } from './rideView';
import { TEXTS } from './texts';

const EMERGENCY = { firstName: 'Mariana', role: 'passenger' } as const;

function createView(
  fields: Partial<LiveSharedRide> = {},
  { ageMs = 0, isClientConnected = true } = {},
) {
  const nowMs = SAMPLE_TIME_MS + ageMs;
  return createRideView(createLiveRide(fields), { language: 'en', nowMs, isClientConnected });
}

describe('the sheet', () => {
  it('shows the minutes, distance and progress of a live ride', () => {
    expect(createView()).toMatchObject({
      title: 'Carlos is on the way',
      subtitle: expect.stringContaining('1.5 km · arrives at'),
      minutes: 4,
      progress: 0.25,
    });
  });

  it("replaces the estimate with the position's age after a location timeout", () => {
    expect(createView({}, { ageMs: 45_000 })).toMatchObject({
      connectionLabel: 'Connection with driver lost',
      subtitle: 'Last position 45 s ago.',
      minutes: null,
    });
  });

  it("reports the viewer's own outage, not a lost driver", () => {
    const view = createView({}, { ageMs: 45_000, isClientConnected: false });

    expect(view.connectionLabel).toBe('You are offline');
  });

  it('reports no lost driver before there is one', () => {
    const view = createView({ status: 'requested', tracking: null });

    expect(view).toMatchObject({ title: 'Looking for a driver', connectionLabel: 'Live' });
  });

  it('says whose phone an emergency link follows after the ride', () => {
    const view = createView({
      emergency: EMERGENCY,
      status: 'completed',
      positionSource: 'passenger',
    });

    expect(view).toMatchObject({
      title: 'Mariana asked for help',
      subtitle: "The ride has ended. Position of the passenger's phone.",
    });
  });
});

describe('the map', () => {
  it("draws the vehicle and its leg's target", () => {
    const scene = createRideScene(createView(), TEXTS.en);

    expect(scene).toMatchObject({ vehicle: { category: 'moto' }, pins: [{ label: 'Pickup' }] });
  });

  it.each([
    ['passenger', 'Mariana'],
    ['driver', 'Pickup'],
  ] as const)(
    "labels the pin of a passenger's alert, with the %s's position, %s",
    (positionSource, label) => {
      const scene = createRideScene(createView({ emergency: EMERGENCY, positionSource }), TEXTS.en);

      expect(scene?.pins).toMatchObject([{ label }]);
    },
  );
});
