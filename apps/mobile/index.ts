import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { parseAppConfig } from './src/appConfig';
import { createNativeServices } from './src/device/nativeServices';
import { createAppClient } from './src/services/appClient';
import { i18n } from './src/translations';

// Expo replaces a variable only where it is written out in full.
const config = parseAppConfig({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
});

// The client is created outside React, because the system can run the location task with no screen.
const services = createNativeServices(config);
void i18n.changeLanguage(services.getLanguage());
const client = createAppClient({ apiUrl: config.apiUrl, services });

registerRootComponent(() => createElement(App, { services, client }));
