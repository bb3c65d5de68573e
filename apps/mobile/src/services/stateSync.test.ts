import {
  createDriverProfile,
  createOffer,
  createRideSnapshot,
  createUserState,
} from '../../test/fixtures';
import { createAppState } from '../../test/fixtures/appState';
import { applyUserState } from './stateSync';

it.each([
  ['offer', createOffer()],
  ['snapshot', createRideSnapshot()],
  ['driverProfile', createDriverProfile({ online: true })],
  ['shareUrl', 'https://pertinho.test/r/token'],
] as const)('keeps the %s that arrived while the request was in flight', (key, value) => {
  const requestState = createAppState();

  const state = applyUserState({ ...requestState, [key]: value }, requestState, createUserState());

  expect(state[key]).toBe(value);
});

it.each([
  ['offer', createOffer()],
  ['snapshot', createRideSnapshot()],
] as const)('removes the %s that the server no longer has', (key, value) => {
  const requestState = createAppState({ [key]: value });

  const state = applyUserState(requestState, requestState, createUserState());

  expect(state[key]).toBeNull();
});
