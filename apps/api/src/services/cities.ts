import type { City } from '@pertinho/shared';
import type { AppContext } from '../context';
import { listActiveCities } from '../database/repositories/cities';

export function listCities({ pool }: AppContext): Promise<City[]> {
  return listActiveCities(pool);
}
