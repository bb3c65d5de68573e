import {
  mdiCarSide,
  mdiCrosshairsGps,
  mdiFlagCheckered,
  mdiMapMarkerCheck,
  mdiPhone,
  mdiWifiOff,
} from '@mdi/js';
import { SHARED_RIDE_POLL_INTERVAL_MS, type LiveSharedRide, type MapScene } from '@pertinho/shared';
import { getBrowserLanguage, getElement, setText, translatePage } from '../page';
import type { RideMap } from './rideMap';
import { RidePoller } from './ridePoller';
import { createRideScene } from './rideScene';
import { renderRideSheet } from './rideSheet';
import { createRideView, type RideView } from './rideView';
import { TEXTS } from './texts';

const RENDER_INTERVAL_MS = 1_000;
const NOTICE_ICONS = { loading: mdiCarSide, unreachable: mdiWifiOff, ended: mdiFlagCheckered };

const language = getBrowserLanguage();
const texts = TEXTS[language];
const poller = new RidePoller(location.pathname.split('/')[2] ?? '');
let view: RideView | undefined;
let mapLoad: Promise<RideMap | undefined> | undefined;

/** Loads MapLibre after the sheet is shown, because it is most of the page's download. */
async function loadMap(cityId: string, scene: MapScene): Promise<RideMap | undefined> {
  try {
    const { openRideMap } = await import('./rideMap');
    return await openRideMap(cityId, scene, () => poller.getServerNowMs());
  } catch {
    document.querySelector('#map-unavailable')?.removeAttribute('hidden');
    return undefined;
  }
}

function renderNotice(kind: keyof typeof NOTICE_ICONS): void {
  getElement('notice').hidden = false;
  getElement('notice-icon').setAttribute('d', NOTICE_ICONS[kind]);
  setText('notice-title', texts.notices[kind].title);
  setText('notice-body', texts.notices[kind].body);
}

async function renderLiveRide(ride: LiveSharedRide): Promise<void> {
  const isClientConnected = poller.isConnected();
  view = createRideView(
    ride,
    { language, nowMs: poller.getServerNowMs(), isClientConnected },
    view,
  );
  getElement('notice').hidden = true;
  getElement('ride').hidden = false;
  renderRideSheet(view, texts);

  const scene = createRideScene(view, texts);
  if (!scene) return;
  mapLoad ??= loadMap(ride.cityId, scene);
  (await mapLoad)?.setScene(scene);
}

async function removeRide(): Promise<void> {
  const removedMapLoad = mapLoad;
  mapLoad = undefined;
  document.querySelector('#ride')?.remove();
  (await removedMapLoad)?.remove();
}

async function renderPage(): Promise<void> {
  const { ride } = poller;
  if (!ride) return renderNotice(poller.isConnected() ? 'loading' : 'unreachable');
  if (ride.state === 'live') return renderLiveRide(ride);
  renderNotice('ended');
  return removeRide();
}

async function refreshPage(): Promise<void> {
  if (document.hidden) return;
  await poller.pollRide();
  await renderPage();
}

translatePage(language, texts.labels);
getElement('recenter-icon').setAttribute('d', mdiCrosshairsGps);
getElement('arrived-icon').setAttribute('d', mdiMapMarkerCheck);
getElement('call-icon').setAttribute('d', mdiPhone);

setInterval(renderPage, RENDER_INTERVAL_MS);
setInterval(refreshPage, SHARED_RIDE_POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
void renderPage();
void refreshPage();
