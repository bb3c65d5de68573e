import { randomUUID } from 'node:crypto';
import { RATING_PERIOD_MS, type HistoryItem, type Ride } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import { createRide } from '../../../test/fixtures';
import { openDrawerRow, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { renderDriverApp } from '../../../test/renderDriverApp';

function createItem(ride: Partial<Ride> = {}): HistoryItem {
  return { ride: createRide({ id: randomUUID(), status: 'completed', ...ride }), ownRating: null };
}

async function renderHistory(items: HistoryItem[]) {
  const app = await renderApp();
  app.api.setResponse('listHistory', { items, nextCursor: null });
  await openDrawerRow('History');
  return app;
}

it('shows "No rides yet" to a new passenger', async () => {
  await renderHistory([]);

  expect(await screen.findByRole('heading', { name: 'No rides yet' })).toBeOnTheScreen();
});

it("groups rides by their day in the city's time zone", async () => {
  const requestTimes = ['2020-03-11T02:00Z', '2020-03-10T15:00Z', '2020-03-09T15:00Z'];

  await renderHistory(requestTimes.map((time) => createItem({ requestedAtMs: Date.parse(time) })));

  const headings = await screen.findAllByRole('heading', { name: /March/ });
  expect(headings.flatMap(({ children }) => children)).toEqual(['10 March 2020', '9 March 2020']);
});

it('shows the collected amount only where it differs from the fare', async () => {
  await renderHistory([
    createItem({ finalFareCents: 1030, collectedFareCents: 1030 }),
    createItem({ finalFareCents: 1030, collectedFareCents: 980 }),
  ]);

  expect(await screen.findByText(/Collected/)).toHaveTextContent(/R\$ 9,80/);
});

it('shows "Deleted user" for a deleted driver', async () => {
  const driver = { ...createRide().driver!, name: null };

  await renderHistory([createItem({ driver, vehicle: null })]);

  expect(await screen.findByRole('button', { name: 'Deleted user' })).toBeOnTheScreen();
});

it('shows the stars of a ride after it is rated', async () => {
  const item = createItem();
  const { api } = await renderHistory([item]);
  api.setHandler('submitRating', ({ body }) => {
    item.ownRating = { stars: body.stars, comment: null };
    return item.ownRating;
  });
  await pressButton('Rate');
  await pressControl('radio', '5 stars');

  await pressButton('Send rating');

  expect(await screen.findByLabelText('Your rating: 5 stars')).toBeOnTheScreen();
});

it('offers no rating after 7 days', async () => {
  await renderHistory([createItem({ endedAtMs: Date.now() - RATING_PERIOD_MS - 60_000 })]);

  await screen.findByRole('button', { name: 'Carlos' });
  expect(screen.queryByRole('button', { name: 'Rate' })).toBeNull();
});

describe("driver's totals", () => {
  const today = { period: '2020-03-10', rideCount: 2, totalCents: 2_000 };
  const days = [today, { period: '2020-03-09', rideCount: 1, totalCents: 950 }];
  const months = [{ period: '2020-03', rideCount: 40, totalCents: 51_230 }];

  it.each([
    { tab: 'By day', expected: 'Yesterday' },
    { tab: 'By day', expected: 'R$ 29,50' },
    { tab: 'By month', expected: 'March 2020' },
  ])('show "$expected" on the tab "$tab"', async ({ tab, expected }) => {
    const { api } = await renderDriverApp();
    api.setResponse('getDriverTotals', { today, days, months });
    await openDrawerRow('History');

    await pressControl('tab', tab);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
