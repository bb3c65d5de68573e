import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

it.each([true, false])('shows the offline banner when isSignedIn is %s', async (isSignedIn) => {
  const { services } = await renderApp({ isSignedIn });

  services.network.setOnline(false);

  expect(await screen.findByRole('alert', { name: 'No internet connection' })).toBeOnTheScreen();
});

it('removes the banner when the connection returns', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.network.setOnline(false);
  await screen.findByRole('alert');

  services.network.setOnline(true);

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});
