import { formatPartyName, getInitials } from './names';

it.each([
  ['Maria das Graças Souza', 'MS'],
  ['édson', 'É'],
  ['🌻 Ana', '🌻A'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['Carlos Souza', 'Carlos'],
  [null, 'Deleted user'],
])('shows the party named %j as %s', (name, expected) => {
  expect(formatPartyName(name)).toBe(expected);
});
