import type { Translations } from '../pt-BR';

export const auth: Translations['auth'] = {
  phone: {
    title: 'Your ride is close by',
    subtitle: 'See the price first, follow the map and pay the driver directly.',
    you: 'You',
    sessionRevoked:
      'Your session has ended, as it does after signing in on another phone. Sign in again to continue.',
    submit: 'Get code',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent an SMS to',
    label: '6-digit code',
    changePhone: 'Change the number {{phone}}',
    verifying: 'Checking the code…',
    remainingAttempts_one: '{{count}} attempt left.',
    remainingAttempts_other: '{{count}} attempts left.',
    resendIn: 'Resend code in',
    resend: 'Resend code',
    resent: 'We sent a new code.',
  },
  role: {
    title: 'Create your account',
    question: 'How will you use Pertinho?',
    passenger: 'I want to request rides',
    driver: 'I want to give rides',
    nameHint: {
      passenger: 'This is what your driver will call you.',
      driver: "Use the name on your driver's licence.",
    },
    useAnotherPhone: 'Use another number',
  },
  city: {
    title: 'Which city are you in?',
    subtitle: 'You can change it later in your profile.',
    submit: 'Confirm city',
  },
};
