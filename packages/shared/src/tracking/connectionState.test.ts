import { describe, expect, it } from 'vitest';
import { getConnectionState } from './connectionState';

describe('getConnectionState', () => {
  it.each([
    { ageMs: 11_999, expected: 'connected' },
    { ageMs: 12_000, expected: 'stale' },
    { ageMs: 29_999, expected: 'stale' },
    { ageMs: 30_000, expected: 'locationTimeout' },
  ])('fault case 1: is $expected for a sample $ageMs ms old', ({ ageMs, expected }) => {
    const update = { ts: 0, accuracyM: 8 };

    expect(getConnectionState({ update, isClientConnected: true }, ageMs)).toBe(expected);
  });

  it.each([
    { accuracyM: null, expected: 'connected' },
    { accuracyM: 50, expected: 'connected' },
    { accuracyM: 51, expected: 'lowAccuracy' },
  ])('is $expected for a fresh sample with accuracy $accuracyM', ({ accuracyM, expected }) => {
    const update = { ts: 0, accuracyM };

    expect(getConnectionState({ update, isClientConnected: true }, 0)).toBe(expected);
  });

  it('is locationTimeout with no known position', () => {
    expect(getConnectionState({ update: null, isClientConnected: true }, 0)).toBe(
      'locationTimeout',
    );
  });

  it("does not blame the driver while the viewer's own connection is down", () => {
    const connection = { update: { ts: 0, accuracyM: 8 }, isClientConnected: false };

    expect(getConnectionState(connection, 60_000)).toBe('clientDisconnected');
  });
});
