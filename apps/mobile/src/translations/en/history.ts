import type { Translations } from '../pt-BR';

export const history: Translations['history'] = {
  empty: {
    title: 'No rides yet',
    passenger: 'Your rides will appear here, with their route and fare.',
    driver: 'Go online to get your first ride.',
    passengerAction: 'Request a ride',
    driverAction: 'Back to home',
  },
  tabs: { rides: 'Rides', days: 'By day', months: 'By month' },
  totals: {
    days: 'Last 31 days',
    months: 'Last 12 months',
    rideCount_one: '{{count}} ride',
    rideCount_other: '{{count}} rides',
    explanation: 'Totals add up the payments that you marked as received.',
    emptyTitle: 'No completed rides in this period',
  },
  payment: {
    title: 'Payment',
    confirmed: 'Paid',
    pending: 'Awaiting confirmation',
    unconfirmed: 'Payment not confirmed',
    estimatedFare: 'Estimated fare',
    finalFare: 'Final fare',
    collectedFare: 'Amount collected',
    collected: 'Collected: {{amount}}',
  },
  details: {
    title: 'Ride details',
    chat: 'View the chat',
    chatHint: 'Messages from this ride',
  },
  summary: {
    completed: 'Ride completed',
    payDriver: 'Pay the driver directly',
    estimateHint: 'This is the estimate. The final fare appears once you are connected.',
  },
  rating: {
    rate: 'Rate',
    title: 'Rate the ride',
    question: 'How was it with {{name}}?',
    anonymousQuestion: 'How was the ride?',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    comment: 'Comment (optional)',
    submit: 'Send rating',
    submitted: 'Rating sent. Thank you!',
    own: 'Your rating',
    offline: 'No connection. Send it when you are back online, or within 7 days from History.',
    periodEnded: 'The 7 days to rate this ride have passed.',
  },
};
