import type { SpriteName } from '@pertinho/shared';

interface VehicleColors {
  body: string;
  roof: string;
  glass: string;
  headlight: string;
  taillight: string;
}

const ACTIVE_COLORS: VehicleColors = {
  body: '#16130E',
  roof: '#2E2A23',
  glass: '#DCF6E4',
  headlight: '#FFF1D6',
  taillight: '#E2603A',
};

const INACTIVE_COLORS: VehicleColors = {
  body: '#8A857A',
  roof: '#9A958A',
  glass: '#EDEAE3',
  headlight: '#D8D4C9',
  taillight: '#716D64',
};

/** Draws `silhouette` with a white outline and a shadow that is the same at every heading. */
function drawVehicle(silhouette: string, details: string, { body }: VehicleColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-30 -30 60 60" stroke-linejoin="round" stroke-linecap="round">
    <filter id="blur" x="-100%" y="-100%" width="300%" height="300%"><feGaussianBlur stdDeviation="2"/></filter>
    <g stroke="#16130E" stroke-width="4.5" opacity="0.32" filter="url(#blur)">${silhouette}</g>
    <g stroke="#FFFFFF" stroke-width="4">${silhouette}</g>
    <g fill="${body}">${silhouette}</g>
    ${details}
  </svg>`;
}

function drawCar(colors: VehicleColors): string {
  const silhouette = `
    <path d="M0-21C6.5-21 10-19 10-12V15C10 19.5 7.5 21 0 21S-10 19.5-10 15V-12C-10-19-6.5-21 0-21Z"/>
    <rect x="-12" y="-7.5" width="24" height="2.2" rx="1.1"/>`;
  const details = `
    <path d="M-7.2-9Q0-12.5 7.2-9L6-3.2Q0-4.8-6-3.2Z" fill="${colors.glass}" stroke="${colors.glass}"/>
    <rect x="-6.2" y="-2" width="12.4" height="11.5" rx="2.5" fill="${colors.roof}"/>
    <path d="M-5.6 11.5Q0 12.4 5.6 11.5L6.4 15Q0 17-6.4 15Z" fill="${colors.glass}" stroke="${colors.glass}" opacity="0.7"/>
    <path d="M-8.2-3V9M8.2-3V9" stroke="${colors.glass}" opacity="0.55"/>
    <path d="M-7.4-16.8L-4.8-18.6M7.4-16.8L4.8-18.6" stroke="${colors.headlight}" stroke-width="1.6"/>
    <path d="M-7.4 18.2L-5 19.2M7.4 18.2L5 19.2" stroke="${colors.taillight}" stroke-width="1.3"/>`;
  return drawVehicle(silhouette, details, colors);
}

function drawMotorcycle(colors: VehicleColors): string {
  const silhouette = `
    <rect x="-2" y="-21" width="4" height="42" rx="2"/>
    <path d="M0-16Q5-16 5-10L4.5 12Q4 17 0 17T-4.5 12L-5-10Q-5-16 0-16Z"/>
    <rect x="-10.5" y="-11" width="21" height="2.6" rx="1.3"/>
    <path d="M-9.2-9H9.2L8.6 2Q8 7 0 7T-8.6 2Z"/>`;
  const details = `
    <path d="M-6-7.6H-3.6L-5.6-3ZM6-7.6H3.6L5.6-3Z" fill="#FFFFFF"/>
    <rect x="-2.8" y="7.5" width="5.6" height="6" rx="2" fill="${colors.roof}"/>
    <circle cy="0.5" r="4.8" fill="${colors.glass}"/>
    <path d="M-2.6-1.4Q0-3.6 2.6-1.4" fill="none" stroke="${colors.body}" stroke-width="1.5"/>
    <path d="M-1.6-14H1.6" stroke="${colors.headlight}" stroke-width="1.8"/>
    <path d="M-1.4 15.2H1.4" stroke="${colors.taillight}" stroke-width="1.4"/>`;
  return drawVehicle(silhouette, details, colors);
}

export const SPRITE_SVGS: Record<SpriteName, string> = {
  car: drawCar(ACTIVE_COLORS),
  carInactive: drawCar(INACTIVE_COLORS),
  moto: drawMotorcycle(ACTIVE_COLORS),
  motoInactive: drawMotorcycle(INACTIVE_COLORS),
};
