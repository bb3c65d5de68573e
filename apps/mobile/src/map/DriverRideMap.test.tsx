import { getDistanceM } from '@pertinho/shared';
import { act } from '@testing-library/react-native';
import { advanceTime, createRideMapProps, getRoadPosition, renderMap } from '../../test/renderMap';
import { DriverRideMap } from './DriverRideMap';

it("keeps up with the phone's own readings when no update arrives from the server", async () => {
  const { map, location } = (await renderMap(<DriverRideMap {...createRideMapProps()} />)).services;

  for (let offsetM = 10; offsetM <= 400; offsetM += 10) {
    advanceTime(1_000);
    const sample = { ...getRoadPosition(offsetM), ts: Date.now(), speedMps: 10, headingDeg: 90 };
    act(() => location.emitPosition(sample));
  }

  expect(getDistanceM(map.getMarkerPosition(), getRoadPosition(400))).toBeLessThan(5);
});

it('stops watching the position while another screen covers it', async () => {
  const { services, coverScreen } = await renderMap(<DriverRideMap {...createRideMapProps()} />);

  coverScreen();

  expect(services.location.watchers.size).toBe(0);
});
