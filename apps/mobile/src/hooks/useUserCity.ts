import type { City } from '@pertinho/shared';
import { useUser } from './UserContext';

/** Returns the city of the signed-in passenger or driver. */
export function useUserCity(): City {
  const { city, role } = useUser();
  if (!city) throw new Error(`useUserCity needs a user with a city, received role ${role}`);
  return city;
}
