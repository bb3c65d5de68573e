import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppState } from '../store/appStore';
import { useAppClient } from './AppClientContext';

/** Renders again when the selected value changes, compared one level deep. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppClient().store, useShallow(selector));
}
