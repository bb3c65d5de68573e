import { act, fireEvent, screen } from '@testing-library/react-native';
import { ROAD_START, advanceTime, getRoadPosition, renderMap } from '../../test/renderMap';
import { PinPickerMap } from './PinPickerMap';

const OWN_POSITION = getRoadPosition(15);

async function renderPinPicker() {
  const onPositionChange = jest.fn();
  const { services } = await renderMap(
    <PinPickerMap
      initialPosition={ROAD_START}
      ownPosition={OWN_POSITION}
      bottomInset={220}
      onPositionChange={onPositionChange}
    />,
  );
  return { map: services.map, onPositionChange };
}

it('reports only the position at which the map comes to rest', async () => {
  const { map, onPositionChange } = await renderPinPicker();

  act(() => map.panTo(getRoadPosition(40)));
  act(() => map.panTo(getRoadPosition(80)));
  advanceTime(1_000);

  expect(onPositionChange.mock.calls).toEqual([[getRoadPosition(80)]]);
});

it('reports nothing when the map ends where it started', async () => {
  const { map, onPositionChange } = await renderPinPicker();

  act(() => map.panTo(getRoadPosition(40)));
  act(() => map.panTo(ROAD_START));
  advanceTime(1_000);

  expect(onPositionChange).not.toHaveBeenCalled();
});

it("puts the phone's position under the pin when the recentre button is pressed", async () => {
  const { map } = await renderPinPicker();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' })));

  expect(map.cameraMoves.at(-1)?.center).toEqual({
    lat: expect.closeTo(OWN_POSITION.lat, 6),
    lng: expect.closeTo(OWN_POSITION.lng, 6),
  });
});
