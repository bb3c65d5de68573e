import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function renderPhoneScreen() {
  const app = await renderApp({ isSignedIn: false });
  app.api.setResponse('requestCode', { resendAfterS: 60 });
  return app;
}

async function submitPhone(text: string) {
  await fillField('Mobile number', text);
  await pressButton('Get code');
}

it('formats an autofilled number without its country code', async () => {
  await renderPhoneScreen();

  await fillField('Mobile number', '+5564999990000');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('(64) 99999-0000');
});

it('disables the button while the number is incomplete', async () => {
  await renderPhoneScreen();

  await fillField('Mobile number', '64999');

  expect(screen.getByRole('button', { name: 'Get code' })).toBeDisabled();
});

it('names the cause of an invalid number', async () => {
  await renderPhoneScreen();

  await submitPhone('6432220000');

  expect(await screen.findByRole('alert', { name: /This is a landline/ })).toBeOnTheScreen();
});

it('clears the error on typing', async () => {
  await renderPhoneScreen();
  await submitPhone('6432220000');
  await screen.findByRole('alert');

  await fillField('Mobile number', '643222000');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('requests one code for a double tap', async () => {
  const { api } = await renderPhoneScreen();
  await fillField('Mobile number', '64999990000');
  const button = screen.getByRole('button', { name: 'Get code' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('heading', { name: 'Enter the code' });
  expect(api.getCalls('requestCode')).toEqual([{ body: { phone: '+5564999990000' } }]);
});

it('opens the code screen when a code was sent less than a minute ago', async () => {
  const { api } = await renderPhoneScreen();
  api.setError('requestCode', { code: 'CODE_RATE_LIMITED', message: 'Wait.', retryAfterS: 40 });

  await submitPhone('64999990000');

  expect(await screen.findByRole('heading', { name: 'Enter the code' })).toBeOnTheScreen();
});

it.each(['CODE_RATE_LIMITED', 'PHONE_LOCKED', 'SMS_UNAVAILABLE'] as const)(
  'shows the message of a %s refusal',
  async (code) => {
    const { api } = await renderPhoneScreen();
    api.setError('requestCode', { code, message: 'Try later.', retryAfterS: 600 });

    await submitPhone('64999990000');

    expect(await screen.findByRole('alert', { name: 'Try later.' })).toBeOnTheScreen();
  },
);

it('opens the privacy notice', async () => {
  const { client, services } = await renderPhoneScreen();

  await pressControl('link', 'Privacy notice');

  expect(services.externalApps.openedUrls).toEqual([`${client.apiUrl}/privacidade`]);
});
