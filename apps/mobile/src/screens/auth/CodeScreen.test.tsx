import { screen } from '@testing-library/react-native';
import { createTokens } from '../../../test/fixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const INCORRECT_CODE_ERROR = {
  code: 'CODE_INCORRECT',
  message: 'Incorrect code.',
  remainingAttemptCount: 1,
} as const;

async function renderCodeScreen() {
  const app = await renderApp({ isSignedIn: false, state: { user: null } });
  app.api.setResponse('requestCode', { resendAfterS: 60 });
  app.api.setResponse('verifyCode', { ...createTokens(), user: null });
  await fillField('Mobile number', '64999990000');
  await pressButton('Get code');
  await screen.findByRole('heading', { name: 'Enter the code' });
  return app;
}

it.each(['482193', 'Pertinho: 482 193'])(
  'submits the sixth digit of %j by itself',
  async (text) => {
    const { api } = await renderCodeScreen();

    await fillField('6-digit code', text);

    await screen.findByRole('heading', { name: 'Create your account' });
    expect(api.getCalls('verifyCode')).toEqual([
      { body: { phone: '+5564999990000', code: '482193' } },
    ]);
  },
);

it('shows the attempts left after an incorrect code', async () => {
  const { api } = await renderCodeScreen();
  api.setError('verifyCode', INCORRECT_CODE_ERROR);

  await fillField('6-digit code', '000000');

  expect(
    await screen.findByRole('alert', { name: 'Incorrect code. 1 attempt left.' }),
  ).toBeOnTheScreen();
});

it('clears an incorrect code', async () => {
  const { api } = await renderCodeScreen();
  api.setError('verifyCode', INCORRECT_CODE_ERROR);

  await fillField('6-digit code', '000000');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('retries the same code after a server failure', async () => {
  const { api } = await renderCodeScreen();
  api.setError('verifyCode', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
  await fillField('6-digit code', '482193');
  await screen.findByRole('button', { name: 'Try again' });
  api.setResponse('verifyCode', { ...createTokens(), user: null });

  await pressButton('Try again');

  await screen.findByRole('heading', { name: 'Create your account' });
  expect(api.getCalls('verifyCode').map(({ body }) => body.code)).toEqual(['482193', '482193']);
});

it('counts down instead of offering a resend in the first minute', async () => {
  await renderCodeScreen();

  expect(screen.getByText(/Resend code in \d:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).not.toBeOnTheScreen();
});

it('resends the code after the countdown', async () => {
  const { api, services } = await renderCodeScreen();
  services.clock.advanceTime(60_000);

  await pressButton('Resend code');

  await screen.findByRole('alert', { name: 'We sent a new code.' });
  expect(api.getCalls('requestCode')).toHaveLength(2);
});

it('extends the countdown to the end of a lockout', async () => {
  const { api } = await renderCodeScreen();
  api.setError('verifyCode', { code: 'PHONE_LOCKED', message: 'Locked.', retryAfterS: 599 });

  await fillField('6-digit code', '000000');

  expect(await screen.findByText(/Resend code in 9:\d\d/)).toBeOnTheScreen();
});

it('returns to the typed number to change it', async () => {
  await renderCodeScreen();

  await pressButton(/Change the number/);

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('(64) 99999-0000');
});
