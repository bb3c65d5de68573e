import { getDistanceM } from '@pertinho/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createRideMapProps, getRoadPosition, renderMap } from '../../test/renderMap';
import { LiveTrackingMap } from './LiveTrackingMap';

function createLiveMap(offsetM = 0) {
  return <LiveTrackingMap {...createRideMapProps(offsetM)} connectionState="connected" />;
}

it('fault case 31: draws no frame after it unmounts mid-animation', async () => {
  const { map } = (await renderMap(createLiveMap())).services;
  advanceTime(1_000);
  const expectedUpdateCount = map.updatedSourceIds.length;

  screen.unmount();
  advanceTime(1_000);

  expect(map.updatedSourceIds).toHaveLength(expectedUpdateCount);
});

it('fault case 31: shows the present position at once after 60 s in the background', async () => {
  const { map, appState } = (await renderMap(createLiveMap())).services;
  appState.setForeground(false);
  advanceTime(60_000);

  appState.setForeground(true);
  screen.rerender(createLiveMap(600));

  expect(getDistanceM(map.getMarkerPosition(), getRoadPosition(600))).toBeLessThan(1);
});

it('draws no frame in the background', async () => {
  const { map, appState } = (await renderMap(createLiveMap())).services;
  appState.setForeground(false);
  const expectedUpdateCount = map.updatedSourceIds.length;

  advanceTime(5_000);
  screen.rerender(createLiveMap(50));

  expect(map.updatedSourceIds).toHaveLength(expectedUpdateCount);
});

it('draws no frame while another screen covers it', async () => {
  const { services, coverScreen } = await renderMap(createLiveMap());
  coverScreen();
  const expectedUpdateCount = services.map.updatedSourceIds.length;

  advanceTime(1_000);

  expect(services.map.updatedSourceIds).toHaveLength(expectedUpdateCount);
});

it('labels a lost vehicle with the age of its position', async () => {
  const props = createRideMapProps();
  const { map } = (await renderMap(<LiveTrackingMap {...props} connectionState="connected" />))
    .services;
  advanceTime(30_000);

  screen.rerender(<LiveTrackingMap {...props} connectionState="locationTimeout" />);
  advanceTime(15_000);

  expect(map.labels.map(({ text }) => text)).toEqual(['Pickup', '45\u00A0s ago']);
});

it('stops following the vehicle after a gesture', async () => {
  const { map } = (await renderMap(createLiveMap())).services;
  act(() => map.panTo(getRoadPosition(-500)));
  const expectedMoveCount = map.cameraMoves.length;

  advanceTime(60_000);
  screen.rerender(createLiveMap(2_500));

  expect(map.cameraMoves).toHaveLength(expectedMoveCount);
});

it('follows the vehicle again after the recentre button is pressed', async () => {
  const { map } = (await renderMap(createLiveMap())).services;
  act(() => map.panTo(getRoadPosition(-500)));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' })));
  advanceTime(60_000);
  screen.rerender(createLiveMap(2_500));

  expect(map.cameraMoves.at(-1)?.center.lng).toBeCloseTo(getRoadPosition(2_750).lng, 3);
});
