import type { PartyRole, User } from '@pertinho/shared';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | null>(null);

/** Returns the user on a screen that only registered users reach. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser must be called under a UserContext that has a user');
  return user;
}

/** Returns the user's role on a screen that only passengers and drivers reach. */
export function usePartyRole(): PartyRole {
  return useUser().role === 'driver' ? 'driver' : 'passenger';
}
