import { createContext, useContext } from 'react';
import type { AppClient } from '../services/types';

export const AppClientContext = createContext<AppClient | null>(null);

export function useAppClient(): AppClient {
  const client = useContext(AppClientContext);
  if (!client) throw new Error('useAppClient was called outside an AppClientContext provider');
  return client;
}
