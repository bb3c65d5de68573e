import type { PhotoKind } from '@pertinho/shared';
import sharp from 'sharp';
import type { SampleDriver } from './samplePeople';

const SKIN_COLOURS = ['#E9B98F', '#C98E62', '#8D5A3B'];
const PAINT_COLOURS: Record<string, string> = {
  Azul: '#2F66A8',
  Branco: '#FAFAF7',
  Preto: '#26241F',
  Vermelho: '#B8382A',
};
const SILVER_PAINT_COLOUR = '#B5BAC0';

function drawFace({ name }: SampleDriver): string {
  const skinColour = SKIN_COLOURS[name.length % SKIN_COLOURS.length];
  return `<svg viewBox="0 0 100 100" width="400" height="400">
    <rect width="100" height="100" fill="#DCF6E4"/>
    <ellipse cx="50" cy="104" rx="36" ry="30" fill="#1F7A55"/>
    <rect x="43" y="60" width="14" height="20" rx="7" fill="${skinColour}"/>
    <circle cx="50" cy="39" r="22" fill="#2B2118"/>
    <rect x="31" y="30" width="38" height="39" rx="18" fill="${skinColour}"/>
    <path d="M42 46v1M58 46v1M44 57q6 5 12 0" fill="none" stroke="#2B2118" stroke-width="2.6" stroke-linecap="round"/>
  </svg>`;
}

function drawLicence(driver: SampleDriver): string {
  return `<svg viewBox="0 0 160 110" width="960" height="660" font-family="sans-serif">
    <rect width="160" height="110" fill="#8A7B66"/>
    <rect x="8" y="10" width="144" height="90" rx="5" fill="#E6F0DC"/>
    <text x="16" y="25" font-size="7" font-weight="bold" fill="#155C40">DOCUMENTO DE EXEMPLO</text>
    <g transform="translate(16 34) scale(0.1)">${drawFace(driver)}</g>
    <text x="16" y="88" font-size="6">${driver.name}</text>
    <path d="M66 40h76M66 52h56M66 64h66" stroke="#B4C7A8" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
}

function drawVehicle({ vehicle }: SampleDriver): string {
  return `<svg viewBox="0 0 160 110" width="960" height="660" font-family="monospace">
    <rect width="160" height="110" fill="#CFE3EE"/><rect y="82" width="160" height="28" fill="#77736B"/>
    <path d="M42 80v12M118 80v12" stroke="#16130E" stroke-width="15" stroke-linecap="round"/>
    <path d="M30 86V58l14-30q2-4 8-4h56q6 0 8 4l14 30v28z" fill="${PAINT_COLOURS[vehicle.colour] ?? SILVER_PAINT_COLOUR}"/>
    <path d="M42 52l9-21h58l9 21z" fill="#33454F"/>
    <path d="M38 64h12M110 64h12" stroke="#FFF1D6" stroke-width="7" stroke-linecap="round"/>
    <rect x="62" y="70" width="36" height="11" rx="1.5" fill="#FFFFFF" stroke="#16130E" stroke-width="0.6"/>
    <text x="80" y="78" font-size="7" font-weight="bold" text-anchor="middle">${vehicle.plate}</text>
  </svg>`;
}

const SVG_BY_KIND = { face: drawFace, licence: drawLicence, vehicle: drawVehicle };

/** Returns a drawing that stands in for a photo, as a JPEG. */
export async function createSamplePhoto(kind: PhotoKind, driver: SampleDriver): Promise<Blob> {
  const jpeg = await sharp(Buffer.from(SVG_BY_KIND[kind](driver)))
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}
