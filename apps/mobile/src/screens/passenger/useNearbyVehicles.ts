import { apiRoutes, type Position } from '@pertinho/shared';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/apiHooks';

const REFRESH_INTERVAL_MS = 15_000;

export function useNearbyVehicles({ lat, lng }: Position) {
  // Three decimals are about 100 m, so a walking passenger causes few extra requests.
  const query = { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
  const options = {
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  };
  return useApiQuery(apiRoutes.listNearbyVehicles, { query }, options).data;
}
