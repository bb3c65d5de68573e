import type { User } from '@pertinho/shared';
import type { BaseContext } from '../../context';

/** Makes the user's phones reload, and for a driver the operators' driver queue too. */
export function publishAccountChange(
  { realtime }: BaseContext,
  user: Pick<User, 'id' | 'role'>,
): void {
  realtime.emitToUser(user.id, 'account:changed', null);
  if (user.role === 'driver') realtime.emitToOperators('operator:changed', { list: 'drivers' });
}
