import { parseAppConfig } from './appConfig';

const VARIABLES = {
  EXPO_PUBLIC_API_URL: 'http://192.168.0.12:4000/',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.token',
};

it('drops the trailing slash of the API address', () => {
  expect(parseAppConfig(VARIABLES).apiUrl).toBe('http://192.168.0.12:4000');
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'https://example.com/api'],
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', undefined],
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'sk.secret'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseAppConfig({ ...VARIABLES, [name]: value })).toThrow(name);
});
