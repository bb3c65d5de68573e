import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { listCities } from '../services/cities';
import { createAddressSearch } from '../services/geocoding/addressSearch';
import { reverseGeocode } from '../services/geocoding/reverseGeocoding';
import type { MountRoute } from './contractRouter';

export function mountCityRoutes(mountRoute: MountRoute, context: AppContext): void {
  const searchAddresses = createAddressSearch(context.pool);

  mountRoute(apiRoutes.listCities, () => listCities(context));
  mountRoute(apiRoutes.searchAddresses, ({ caller, query }) =>
    searchAddresses(caller.cityId, query.text),
  );
  mountRoute(apiRoutes.reverseGeocode, ({ query }) => reverseGeocode(context, query));
}
