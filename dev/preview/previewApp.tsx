import { App } from '@pertinho/mobile/src/App';
import { createAppClient } from '@pertinho/mobile/src/services/appClient';
import { i18n } from '@pertinho/mobile/src/translations';
import { TextInput } from 'react-native';
import { createBrowserServices, tapNotification } from './device/browserServices';
import { getMarkerPosition } from './device/MapLibreMapView';
import { deviceLog, settings } from './device/phoneState';
import { SimulatedGps } from './device/simulatedGps';
import { previewOptions } from './previewOptions';

/** A browser scrolls a view that only clips, to reveal a control in an opening sheet. A phone does not. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflow === 'hidden')
    target.scrollTop = 0;
}

/** Starts the app's client on the browser's stand-ins, and returns the root component. */
export function createPreviewApp() {
  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });

  const gps = new SimulatedGps();
  const services = createBrowserServices(gps);
  void i18n.changeLanguage(services.getLanguage());
  const client = createAppClient({ apiUrl: previewOptions.apiUrl, services });
  gps.start(client);

  window.pertinhoPreview = {
    client,
    settings,
    deviceLog,
    tapNotification,
    getPosition: () => gps.getPosition(),
    setPosition: (position) => gps.setPosition(position),
    takeDetour: () => gps.takeDetour(),
    getMarkerPosition,
  };

  return function PreviewApp() {
    return <App services={services} client={client} />;
  };
}
