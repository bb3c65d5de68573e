import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// The iOS preset's `BackHandler` keeps no listeners.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Calls the listeners as Android does: newest first, until one handles the press. */
export function pressBackButton(): void {
  const event = { type: 'hardwareBackPress', timeStamp: 0 } as const;
  act(() => void [...listeners].reverse().some((listener) => listener(event)));
}
