import type { Ride } from '@pertinho/shared';
import { createContext, useState, type ReactNode } from 'react';
import { EmergencySheet } from './EmergencySheet';

export const OpenEmergencySheetContext = createContext<(ride: Ride) => void>(() => {
  throw new Error('EmergencyButton must be inside EmergencyProvider');
});

function EmergencyProvider({ children }: { children: ReactNode }) {
  const [ride, setRide] = useState<Ride | null>(null);
  return (
    <OpenEmergencySheetContext value={setRide}>
      {children}
      {ride && <EmergencySheet ride={ride} onClose={() => setRide(null)} />}
    </OpenEmergencySheetContext>
  );
}

/** The layout of `Home`. It keeps the sheet open when the other party ends the ride. */
export function renderEmergencyLayout({ children }: { children: ReactNode }) {
  return <EmergencyProvider>{children}</EmergencyProvider>;
}
