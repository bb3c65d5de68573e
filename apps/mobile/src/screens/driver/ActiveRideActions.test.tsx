import { act, render, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { PICKUP, createRide } from '../../../test/fixtures';
import { ScreenWrapper } from '../../../test/ScreenWrapper';
import { DeviceServicesContext } from '../../device/DeviceServicesContext';
import { AppClientContext } from '../../hooks/AppClientContext';
import type { AppClient } from '../../services/types';
import { ActiveRideActions, type ActiveRideProps } from './ActiveRideActions';

function RideActions({ status }: Pick<ActiveRideProps, 'status'>) {
  return (
    <DeviceServicesContext value={createFakeDeviceServices()}>
      <AppClientContext value={{} as AppClient}>
        <ActiveRideActions ride={createRide({ status })} status={status} target={PICKUP} />
      </AppClientContext>
    </DeviceServicesContext>
  );
}

it.each([
  { moment: 'within a double tap', elapsedMs: 500, disabled: true },
  { moment: 'a second later', elapsedMs: 1_000, disabled: false },
])("the next step's button has disabled=$disabled $moment", ({ elapsedMs, disabled }) => {
  render(<RideActions status="accepted" />, { wrapper: ScreenWrapper });
  act(() => jest.advanceTimersByTime(1_000));
  screen.rerender(<RideActions status="driver_arrived" />);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.getByRole('button', { name: 'Start ride', disabled })).toBeOnTheScreen();
});
