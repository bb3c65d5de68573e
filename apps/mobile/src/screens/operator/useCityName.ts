import { apiRoutes } from '@pertinho/shared';
import { useApiQuery } from '../../hooks/apiHooks';

const CITY_STALE_TIME_MS = 5 * 60_000;

/** An operator serves every city, so a ride is shown with the name of its own. */
export function useCityName(cityId: string): string | undefined {
  const query = useApiQuery(apiRoutes.listCities, undefined, { staleTime: CITY_STALE_TIME_MS });
  return query.data?.find((city) => city.id === cityId)?.name;
}
