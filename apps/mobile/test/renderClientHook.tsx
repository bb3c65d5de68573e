import { renderHook } from '@testing-library/react-native';
import { DeviceServicesContext } from '../src/device/DeviceServicesContext';
import type { DeviceServices } from '../src/device/types';
import { AppClientContext } from '../src/hooks/AppClientContext';
import type { AppClient } from '../src/services/types';

export function renderClientHook<Result>(
  { client, services }: { client: AppClient; services: DeviceServices },
  useResult: () => Result,
) {
  return renderHook(useResult, {
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>
        <AppClientContext value={client}>{children}</AppClientContext>
      </DeviceServicesContext>
    ),
  });
}
