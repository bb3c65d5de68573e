import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplicant, createVehicle } from '../../../../test/fixtures';
import { fillField, openDrawerRow, pressButton, pressControl } from '../../../../test/renderApp';
import { renderOperatorApp } from '../../../../test/renderOperatorApp';

const CONFLICT = { code: 'APPLICATION_CHANGED', message: 'Changed or already reviewed.' } as const;

async function renderReview() {
  const app = await renderOperatorApp({ accounts: [createApplicant()] });
  await pressButton('Pending drivers: 1');
  await pressButton('Carlos Souza');
  await screen.findByText('529.982.247-25');
  return app;
}

function createChangedApplicant() {
  return createApplicant({ version: 2, vehicle: createVehicle({ plate: 'XYZ9A87' }) });
}

it('lists a rejected driver with the reason', async () => {
  const accounts = [createApplicant({ approval: 'rejected', rejectReason: 'Blurred photo' })];
  await renderOperatorApp({ accounts });
  await openDrawerRow('Driver queue');

  await pressControl('tab', 'Rejected');

  expect(await screen.findByText('Blurred photo')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Rejected' })).toHaveTextContent('Rejected1');
});

it('returns to the queue without the approved driver', async () => {
  const { api, data } = await renderReview();
  api.setHandler(
    'approveDriver',
    () => (data.accounts[0] = createApplicant({ approval: 'approved' })),
  );

  await pressButton('Approve');
  await pressButton('Approve driver');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

it('rejects with a typed reason', async () => {
  const { api } = await renderReview();
  api.setResponse('rejectDriver', createApplicant({ approval: 'rejected' }));

  await pressButton('Reject');
  await pressControl('radio', 'Another reason');
  await fillField('Describe the reason', 'Send the back of the licence');
  await pressButton('Reject application');

  await screen.findByText('Application rejected.');
  expect(api.getCalls('rejectDriver')).toMatchObject([
    { body: { version: 1, reason: 'Send the back of the licence' } },
  ]);
});

it('reloads and explains an application that changed', async () => {
  const { api, data } = await renderReview();
  data.accounts = [createChangedApplicant()];
  api.setError('approveDriver', CONFLICT);

  await pressButton('Approve');
  await pressButton('Approve driver');

  expect(await screen.findByText('XYZ9A87')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /changed during your review/ })).toBeOnTheScreen();
});

it('explains an application that another operator has decided', async () => {
  const { api, data } = await renderReview();
  data.accounts = [createApplicant({ approval: 'rejected', rejectReason: 'Blurred photo' })];
  api.setError('approveDriver', CONFLICT);

  await pressButton('Approve');
  await pressButton('Approve driver');

  expect(await screen.findByRole('alert', { name: CONFLICT.message })).toBeOnTheScreen();
  expect(await screen.findByRole('alert', { name: 'Blurred photo' })).toBeOnTheScreen();
});

it('sends the version that was seen, not one that loaded behind the dialog', async () => {
  const { api, data } = await renderReview();
  api.setError('approveDriver', CONFLICT);
  await pressButton('Approve');
  data.accounts = [createChangedApplicant()];
  api.emitEvent('operator:changed', { list: 'drivers' });
  await screen.findByText(/changed during your review/, { includeHiddenElements: true });

  await pressButton('Approve driver');

  await waitFor(() =>
    expect(api.getCalls('approveDriver')).toMatchObject([{ body: { version: 1 } }]),
  );
});

it('offers to load a failed photo again', async () => {
  await renderReview();
  await pressButton('Enlarge photo: Licence');
  fireEvent(await screen.findByLabelText('Licence'), 'error', {
    nativeEvent: { error: 'Timeout' },
  });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Licence')).toBeOnTheScreen();
});
