import type { Account, Alert, Approval, FareRule, RideReview } from '@pertinho/shared';
import type { FakeDeviceServices } from './fakeDeviceServices';
import { createOperator } from './fixtures';
import type { InMemoryApi } from './inMemoryApi';
import { pressButton, pressControl, renderApp } from './renderApp';

/** What the operator's lists answer with. A test can change it while the app runs. */
interface OperatorData {
  alerts: Alert[];
  reviews: RideReview[];
  accounts: Account[];
  fareRules: FareRule[];
}

const NOT_FOUND = { error: { code: 'NOT_FOUND', message: 'We could not find that.' } } as const;

function serveOperatorData(api: InMemoryApi, data: OperatorData): void {
  const listDrivers = (approval: Approval) =>
    data.accounts.filter(({ driverProfile }) => driverProfile?.approval === approval);
  const findReview = (rideId: string) =>
    data.reviews.find(({ ride }) => ride.id === rideId) ?? NOT_FOUND;

  api.setHandler('listAlerts', ({ query }) => ({
    items: data.alerts.filter(({ handled }) => handled === (query.state === 'handled')),
    nextCursor: null,
    openCount: data.alerts.filter(({ handled }) => !handled).length,
  }));
  api.setHandler('listActiveRides', () => ({
    items: data.reviews,
    nextCursor: null,
    activeCount: data.reviews.length,
    serverTimeMs: api.state.serverTimeMs,
  }));
  api.setHandler('listDrivers', ({ query }) => ({
    items: listDrivers(query.approval),
    nextCursor: null,
    countByApproval: {
      pending: listDrivers('pending').length,
      approved: listDrivers('approved').length,
      rejected: listDrivers('rejected').length,
    },
  }));
  api.setHandler(
    'getAlert',
    ({ params }) => data.alerts.find(({ id }) => id === params.alertId) ?? NOT_FOUND,
  );
  api.setResponse('listLinkedAccounts', []);
  api.setHandler(
    'getAccount',
    ({ params }) => data.accounts.find(({ user }) => user.id === params.userId) ?? NOT_FOUND,
  );
  api.setHandler('getRideReview', ({ params }) => findReview(params.rideId));
  api.setHandler('ride:join', ({ body }) => findReview(body.rideId));
  api.setHandler('searchAccounts', () => data.accounts);
  api.setHandler('listFareRules', ({ params }) =>
    data.fareRules.filter(({ cityId }) => cityId === params.cityId),
  );
}

export async function renderOperatorApp(
  initialData: Partial<OperatorData> = {},
  services?: FakeDeviceServices,
) {
  const data = { alerts: [], reviews: [], accounts: [], fareRules: [], ...initialData };
  const app = await renderApp({
    state: { user: createOperator() },
    services,
    setUpApi: (api) => serveOperatorData(api, data),
  });
  return { ...app, data };
}

export async function submitReason(reason: string, submitLabel: string): Promise<void> {
  await pressControl('radio', reason);
  await pressButton(submitLabel);
}
