import { AppState, type AppStateStatus } from 'react-native';
import { appState } from './appState';

it.each<[AppStateStatus[], boolean[]]>([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('reports the statuses %j as the changes %j', (statuses, expectedChanges) => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  appState.addListener(listener);

  statuses.forEach((status) => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status));

  expect(listener.mock.calls.flat()).toEqual(expectedChanges);
});
