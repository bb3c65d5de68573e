import type { RideSnapshot } from '../contracts/rides';

/** Returns how far along its route the vehicle is, or null while it is on no route. */
export function getRouteProgress({ route, tracking }: Pick<RideSnapshot, 'route' | 'tracking'>) {
  if (!route?.lengthM || tracking?.routeId !== route.id || tracking.offsetM === null) return null;
  const offsetM = Math.min(tracking.offsetM, route.lengthM);
  return { remainingM: route.lengthM - offsetM, fraction: offsetM / route.lengthM };
}
