import { screen, waitFor } from '@testing-library/react-native';
import { createRideSnapshot } from '../../../test/fixtures';
import { pressButton } from '../../../test/renderApp';
import { renderDriverRide } from '../../../test/renderDriverApp';

const ENDED_BY_OTHERS = /The passenger or an operator ended the ride/;

it('shows the estimate until the server answers', async () => {
  await renderDriverRide({ status: 'in_progress' });

  await pressButton('Finish ride');

  await screen.findByText(/This is the estimate/);
  expect(screen.getByText('R$ 9,80')).toBeOnTheScreen();
});

it('records the final fare as collected', async () => {
  const { api } = await renderDriverRide({ status: 'completed', finalFareCents: 1030 });

  await pressButton('Payment received');

  await waitFor(() => expect(api.state.snapshot?.ride.collectedFareCents).toBe(1030));
});

it('reports an unpaid ride after a confirmation', async () => {
  const { api } = await renderDriverRide({ status: 'completed' });
  await pressButton('Not paid');

  await pressButton('Close without payment');

  const body = { type: 'reportUnpaid' };
  await waitFor(() => expect(api.getCalls('sendRideCommand')).toMatchObject([{ body }]));
});

it('says so when someone else ends the ride', async () => {
  const { api } = await renderDriverRide({ status: 'in_progress' });
  await screen.findByRole('button', { name: 'Finish ride', disabled: false });

  api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));

  expect(await screen.findByRole('alert', { name: ENDED_BY_OTHERS })).toBeOnTheScreen();
});

it("does not attribute the driver's own Finish to someone else", async () => {
  const { api } = await renderDriverRide({ status: 'in_progress' });
  api.setResponse('sendRideCommand', createRideSnapshot({ status: 'completed' }));

  await pressButton('Finish ride');

  await screen.findByText('R$ 10,30');
  expect(screen.queryByRole('alert', { name: ENDED_BY_OTHERS })).toBeNull();
});
