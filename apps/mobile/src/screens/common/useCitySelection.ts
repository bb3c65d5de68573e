import { apiRoutes, getDistanceM, isInsideCity, type City, type Position } from '@pertinho/shared';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAppState } from '../../hooks/useAppState';

/** Service areas can overlap, in which case the nearest centre wins. */
function findCityAt(position: Position, cities: City[]): City | undefined {
  return cities
    .filter((city) => isInsideCity(city, position))
    .sort(
      (left, right) => getDistanceM(position, left.center) - getDistanceM(position, right.center),
    )[0];
}

/** Loads the cities and selects the one that the phone is in, until the user selects another. */
export function useCitySelection(initialCityId?: string) {
  const { location } = useDeviceServices();
  const hasLocationPermission = useAppState(
    (state) => state.locationPermission?.status === 'granted',
  );
  const query = useApiQuery(apiRoutes.listCities);
  const [position, setPosition] = useState<Position>();
  const [selectedCityId, selectCity] = useState(initialCityId);
  const needsPosition = hasLocationPermission && !position;

  useEffect(() => {
    if (needsPosition) return location.watchPosition(setPosition);
  }, [location, needsPosition]);

  const locatedCityId = position && findCityAt(position, query.data ?? [])?.id;
  return {
    query,
    cityId: selectedCityId ?? locatedCityId,
    selectCity,
    locatedCityId,
    isOutsideServiceArea: position !== undefined && !locatedCityId,
    hasLocationPermission,
  };
}
