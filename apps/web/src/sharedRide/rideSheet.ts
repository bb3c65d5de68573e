import { getCurrentLeg, type LiveSharedRide } from '@pertinho/shared';
import { getElement, setText } from '../page';
import type { RideView } from './rideView';
import type { SharedRideTexts } from './texts';

function renderEstimate({ ride, minutes, progress, connectionState }: RideView): void {
  const hasArrived = ride.status === 'driver_arrived';
  const isUnderWay = !ride.emergency && !hasArrived && ride.status !== 'requested';
  getElement('arrived').hidden = !hasArrived || ride.emergency !== null;
  getElement('eta').hidden = !isUnderWay;
  getElement('eta').classList.toggle('unknown', minutes === null);
  const prefix = connectionState === 'lowAccuracy' ? '~' : '';
  setText('minutes', minutes === null ? '–' : `${prefix}${minutes}`);

  const progressBar = getElement<HTMLProgressElement>('progress');
  progressBar.hidden = !isUnderWay;
  progressBar.value = progress ?? (isUnderWay ? progressBar.value : 0);
}

function renderDetails(ride: LiveSharedRide, texts: SharedRideTexts): void {
  const { vehicle, target, emergency, tracking } = ride;
  const driverName = ride.driverFirstName ?? texts.driver;
  const [initial = ''] = driverName;
  getElement('driver').hidden = !vehicle;
  getElement('driver').classList.toggle('arrived', ride.status === 'driver_arrived' && !emergency);
  setText('driver-initial', initial);
  setText('driver-name', driverName);
  setText('vehicle', vehicle ? `${vehicle.make} ${vehicle.model} · ${vehicle.colour}` : '');
  setText('plate', vehicle?.plate ?? '');

  const leg = getCurrentLeg(ride.status);
  getElement('target').hidden = !target || emergency !== null;
  setText('target-leg', leg ? texts.legs[leg] : '');
  setText('target-label', target?.label ?? '');

  getElement('call-police').hidden = !emergency;
  getElement('position').hidden = !emergency || !tracking;
  setText('coordinates', tracking ? `${tracking.lat.toFixed(5)}, ${tracking.lng.toFixed(5)}` : '');
}

export function renderRideSheet(view: RideView, texts: SharedRideTexts): void {
  const sheet = getElement('sheet');
  sheet.dataset.connection = view.connectionState;
  sheet.classList.toggle('emergency', view.ride.emergency !== null);
  setText('connection', view.connectionLabel);
  setText('title', view.title);
  setText('subtitle', view.subtitle);
  renderEstimate(view);
  renderDetails(view.ride, texts);
}
