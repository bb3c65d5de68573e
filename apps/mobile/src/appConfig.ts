export interface AppConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  mapboxAccessToken: string;
}

interface BuildVariables {
  EXPO_PUBLIC_API_URL: string | undefined;
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: string | undefined;
}

/** Throws one error that names each missing or invalid variable. */
export function parseAppConfig({
  EXPO_PUBLIC_API_URL: apiUrl = '',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: mapboxAccessToken = '',
}: BuildVariables): AppConfig {
  const errors = [];
  if (!/^https?:\/\/[^\s/?#]+\/?$/.test(apiUrl)) {
    errors.push(`EXPO_PUBLIC_API_URL must be an http or https origin, received "${apiUrl}"`);
  }
  // The value is not quoted, because it may be a secret token.
  if (!mapboxAccessToken.startsWith('pk.')) {
    errors.push(
      'EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN must be a public Mapbox token, starting with "pk."',
    );
  }
  if (errors.length > 0) throw new Error([...errors, 'See docs/phone.md.'].join('\n'));
  return { apiUrl: apiUrl.replace(/\/$/, ''), mapboxAccessToken };
}
