import type { BaseContext } from '../../context';

/** Makes the driver's phone and the operators' driver queue reload. */
export function publishDriverChange({ realtime }: BaseContext, driverId: string): void {
  realtime.emitToUser(driverId, 'account:changed', null);
  realtime.emitToOperators('operator:changed', { list: 'drivers' });
}
