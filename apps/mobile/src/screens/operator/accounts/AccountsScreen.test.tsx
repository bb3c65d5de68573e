import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, type Account, type User } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import { createPassenger } from '../../../../test/fixtures';
import { fillField, openDrawerRow, pressButton } from '../../../../test/renderApp';
import { renderOperatorApp, submitReason } from '../../../../test/renderOperatorApp';

function createAccount(overrides: Partial<User> = {}): Account {
  return { user: createPassenger(overrides), driverProfile: null };
}

async function renderSearch(accounts: Account[]) {
  const app = await renderOperatorApp({ accounts });
  await openDrawerRow('Accounts');
  await fillField('Name, phone or plate', ' mariana ');
  return app;
}

it('searches for the trimmed text', async () => {
  const { api } = await renderSearch([]);

  await screen.findByText('No account found');

  expect(api.getCalls('searchAccounts')).toEqual([{ query: { text: 'mariana' } }]);
});

it('says when the results reach the limit', async () => {
  await renderSearch(Array.from({ length: PAGE_SIZE }, () => createAccount({ id: randomUUID() })));

  expect(await screen.findByText(/first 20 accounts/)).toBeOnTheScreen();
});

it('shows the reason after a suspension', async () => {
  const { api, data } = await renderSearch([createAccount()]);
  api.setHandler(
    'suspendAccount',
    ({ body }) =>
      (data.accounts[0] = createAccount({ status: 'suspended', suspensionReason: body.reason })),
  );
  await pressButton('Mariana Alves');

  await pressButton('Suspend account');
  await submitReason('Suspected fraud', 'Suspend account');

  expect(await screen.findByRole('alert', { name: 'Suspected fraud' })).toBeOnTheScreen();
});

it("shows the server's refusal of a suspension", async () => {
  const { api } = await renderSearch([createAccount({ role: 'operator', city: null })]);
  api.setError('suspendAccount', { code: 'LAST_OPERATOR', message: 'This is the last operator.' });
  await pressButton('Mariana Alves');

  await pressButton('Suspend account');
  await submitReason('Suspected fraud', 'Suspend account');

  expect(await screen.findByRole('alert', { name: /last operator/ })).toBeOnTheScreen();
});

it.each([
  ['suspended', 'Reinstate account', 'Account reinstated.'],
  ['deleted', 'Lift suspension', 'Suspension lifted.'],
] as const)('lifts the suspension of a %s account', async (status, actionLabel, expectedToast) => {
  const { api } = await renderSearch([createAccount({ status, suspensionReason: 'Unpaid rides' })]);
  api.setResponse('reinstateAccount', createAccount());
  await pressButton('Mariana Alves');

  await pressButton(actionLabel);
  await submitReason('Problem resolved', actionLabel);

  await screen.findByText(expectedToast);
  expect(api.getCalls('reinstateAccount')).toMatchObject([
    { body: { reason: 'Problem resolved' } },
  ]);
});

it('shows a deleted account until it is erased', async () => {
  await renderSearch([createAccount({ status: 'deleted' })]);

  await pressButton('Mariana Alves');

  expect(await screen.findByRole('alert', { name: /until they are erased/ })).toBeOnTheScreen();
  expect(screen.getByText('(64) 99999-0000')).toBeOnTheScreen();
});

it('marks a listed account that is both deleted and suspended', async () => {
  await renderSearch([createAccount({ status: 'deleted', suspensionReason: 'Unpaid rides' })]);

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(screen.getByText('Suspended')).toBeOnTheScreen();
});

it("suspends the account that took a deleted account's phone", async () => {
  const newAccount = createAccount({ id: randomUUID(), name: 'Joana Reis' });
  const { api, data } = await renderSearch([createAccount({ status: 'deleted' })]);
  api.setResponse('listLinkedAccounts', [newAccount]);
  api.setResponse('suspendAccount', newAccount);
  await pressButton('Mariana Alves');
  data.accounts.push(newAccount);

  await pressButton('Joana Reis');
  await pressButton('Suspend account');
  await submitReason('Suspected fraud', 'Suspend account');

  await screen.findByText('Account suspended.');
  expect(api.getCalls('suspendAccount')).toMatchObject([
    { params: { userId: newAccount.user.id } },
  ]);
});

it('says that the linked accounts failed to load', async () => {
  const { api } = await renderSearch([createAccount({ status: 'deleted' })]);
  api.setError('listLinkedAccounts', { code: 'FORBIDDEN', message: 'Not allowed.' });

  await pressButton('Mariana Alves');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
});

it('says that an account was erased', async () => {
  const { api } = await renderSearch([createAccount({ status: 'deleted' })]);
  api.setError('getAccount', { code: 'NOT_FOUND', message: 'Not found.' });

  await pressButton('Mariana Alves');

  expect(await screen.findByText("This account's data has been erased.")).toBeOnTheScreen();
});
