import type { Ride } from '@pertinho/shared';
import { createContext, useState, type ReactNode } from 'react';
import { EmergencySheet } from './EmergencySheet';

export const OpenEmergencySheetContext = createContext<(ride: Ride) => void>(() => {
  throw new Error('EmergencyButton must be inside EmergencyProvider');
});

/** Holds the sheet above the screens, so that the other party cannot close it by ending the ride. */
export function EmergencyProvider({ children }: { children: ReactNode }) {
  const [ride, setRide] = useState<Ride | null>(null);
  return (
    <OpenEmergencySheetContext value={setRide}>
      {children}
      {ride && <EmergencySheet ride={ride} onClose={() => setRide(null)} />}
    </OpenEmergencySheetContext>
  );
}
