import { createContext, useContext } from 'react';

export const DrawerContext = createContext<(() => void) | null>(null);

export function useOpenDrawer(): () => void {
  const openDrawer = useContext(DrawerContext);
  if (!openDrawer) throw new Error('useOpenDrawer must be called under DrawerContext');
  return openDrawer;
}
