import { MAP_LABEL_BOX, MAP_LABEL_STYLES, toCoordinate, type MapLabel } from '@pertinho/shared';
import { Marker } from 'maplibre-gl';

function createStyledElement(style: Partial<CSSStyleDeclaration>): HTMLElement {
  const element = document.createElement('div');
  Object.assign(element.style, style);
  return element;
}

export function createLabelMarker({ variant, position, text }: MapLabel): Marker {
  const { color, backgroundColor, borderColor, gap } = MAP_LABEL_STYLES[variant];
  const { height, maxWidth, paddingX, borderRadius, fontSize, stemHeight } = MAP_LABEL_BOX;
  const isPin = variant === 'pin';

  const box = createStyledElement({
    boxSizing: 'border-box',
    maxWidth: `${maxWidth}px`,
    padding: `0 ${paddingX}px`,
    border: `1px solid ${borderColor}`,
    borderRadius: `${isPin ? borderRadius : height / 2}px`,
    font: `700 ${fontSize}px/${height - 2}px Manrope, sans-serif`,
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    color,
    backgroundColor,
  });
  box.textContent = text;

  const element = createStyledElement({ pointerEvents: 'none' });
  // MapLibre otherwise announces each marker as a button named "Map marker".
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', text);
  element.append(box);
  if (isPin) {
    const stemStyle = { width: '2px', height: `${stemHeight}px`, margin: 'auto', backgroundColor };
    element.append(createStyledElement(stemStyle));
  }

  return new Marker({
    element,
    anchor: isPin ? 'bottom' : 'top',
    offset: [0, isPin ? stemHeight - gap : gap],
  }).setLngLat(toCoordinate(position));
}
