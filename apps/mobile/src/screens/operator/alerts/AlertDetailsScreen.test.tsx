import type { Alert } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import {
  createAlert,
  createApplicant,
  createDriver,
  createPassenger,
  createRide,
  createRideReview,
  PICKUP,
} from '../../../../test/fixtures';
import { pressButton } from '../../../../test/renderApp';
import { renderOperatorApp, submitReason } from '../../../../test/renderOperatorApp';

const LOW_RATING = { kind: 'lowRating', rating: { stars: 1, comment: 'Ran a red light' } } as const;

async function renderAlert(
  overrides: Partial<Alert> = {},
  review = createRideReview({ status: 'in_progress' }),
) {
  const alert = createAlert({ ride: review.ride, ...overrides });
  const app = await renderOperatorApp({ alerts: [alert], reviews: [review] });
  app.api.setResponse('reverseGeocode', PICKUP);
  app.api.setHandler('markAlertHandled', () => Object.assign(alert, { handled: true }));
  await pressButton(/asked for help|rated it|cancelled/);
  await screen.findByRole('button', { name: 'Call Carlos Souza' });
  return { ...app, alert };
}

describe('an emergency', () => {
  it.each([
    ['Call Mariana Alves', createPassenger().phone],
    ['Call Carlos Souza', createDriver().phone],
    ['Call 190', '190'],
  ])('dials for "%s"', async (label, expectedPhone) => {
    const { services } = await renderAlert();

    await pressButton(label);

    expect(services.externalApps.dialedPhones).toEqual([expectedPhone]);
  });

  it('names the latest position', async () => {
    await renderAlert();

    expect(await screen.findByText('Rua das Acácias, 120, Centro')).toBeOnTheScreen();
  });

  it('picks up a position that arrives later', async () => {
    const { alert } = await renderAlert({ position: null });
    await screen.findByText(/sent no position/);

    alert.position = createAlert().position;

    expect(await screen.findByText('Rua das Acácias, 120, Centro')).toBeOnTheScreen();
  });

  it('leaves the open alerts once it is confirmed as handled', async () => {
    await renderAlert();
    await pressButton('Mark as handled');
    await screen.findByText('Is everyone safe?');

    await pressButton('Mark as handled');

    expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
  });

  it('opens its ride', async () => {
    await renderAlert();

    await pressButton('View ride');

    expect(await screen.findByRole('heading', { name: 'In progress' })).toBeOnTheScreen();
  });
});

it('closes a low rating with one tap', async () => {
  await renderAlert(LOW_RATING, createRideReview({ status: 'completed' }));

  await pressButton('Mark as handled');

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
});

it.each([
  { cancelReason: 'unsafe', cancelComment: null, expected: 'Reason: Safety concern' },
  { cancelReason: 'other', cancelComment: 'Flat tyre', expected: 'Reason: Flat tyre' },
] as const)(
  'shows the reason $cancelReason of a cancellation',
  async ({ cancelReason, cancelComment, expected }) => {
    const review = createRideReview(
      { status: 'cancelled', cancelledBy: 'driver', cancelReason },
      { cancelComment },
    );

    await renderAlert({ kind: 'cancelledAfterStart', raisedBy: 'driver' }, review);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it.each([{ kind: 'emergency' }, LOW_RATING, { kind: 'cancelledBeforeQueuedStart' }] as const)(
  'suspends a party from an alert of kind $kind',
  async (overrides) => {
    const { api } = await renderAlert(overrides);
    api.setResponse('suspendAccount', createApplicant());

    await pressButton('Suspend Carlos Souza');
    await submitReason('Account under review', 'Suspend account');

    await screen.findByText('Account suspended.');
    expect(api.getCalls('suspendAccount')).toEqual([
      { params: { userId: createDriver().id }, body: { reason: 'Account under review' } },
    ]);
  },
);

it("does not attribute the system's cancellation to the driver", async () => {
  const review = createRideReview({ status: 'cancelled', cancelledBy: 'system' });

  await renderAlert({ kind: 'cancelledBeforeQueuedStart', raisedBy: 'driver' }, review);

  expect(screen.getByText(/started a cancelled ride/)).toBeOnTheScreen();
});

it("shows a deleted party's new account before a suspension", async () => {
  const review = createRideReview({ status: 'completed' }, { driverStatus: 'deleted' });
  const { api } = await renderAlert(LOW_RATING, review);
  api.setResponse('getAccount', { user: createDriver({ status: 'deleted' }), driverProfile: null });
  api.setResponse('listLinkedAccounts', [{ user: createPassenger(), driverProfile: null }]);
  await screen.findByText(/Account deleted/);

  await pressButton('Suspend Carlos Souza');

  expect(await screen.findByText('Same phone or CPF')).toBeOnTheScreen();
});

it('offers no action on an erased party', async () => {
  const passenger = { ...createRide().passenger, name: null };

  await renderAlert(LOW_RATING, createRideReview({ status: 'completed', passenger }));

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Suspend/ })).toHaveLength(1);
});
