import type { MapSourceId } from './mapRenderer';

export const MAP_COLORS = {
  land: '#ECE9E1',
  park: '#CFE6CF',
  water: '#BFD9EA',
  building: '#E3DFD5',
  street: '#FFFFFF',
  avenue: '#FFF4D9',
  streetName: '#716D64',
  active: '#1F7A55',
  inactive: '#A09B90',
  origin: '#716D64',
  casing: '#FFFFFF',
  ownPosition: '#1F5FA8',
  alert: '#C0431B',
} as const;

/** The look of a `MapLabel`. `gap` is the distance between the label's box and its position. */
export const MAP_LABEL_STYLES = {
  pin: { color: '#FFFFFF', backgroundColor: '#16130E', borderColor: '#16130E', gap: 20 },
  age: { color: '#7A5B10', backgroundColor: '#FFF1D6', borderColor: '#E8B84B', gap: 28 },
} as const;

export const MAP_LABEL_BOX = {
  height: 28,
  maxWidth: 170,
  paddingX: 9,
  borderRadius: 10,
  fontSize: 12,
  stemHeight: 11,
} as const;

/** Each has a PNG of the same name in `assets/`, with the front of the vehicle at the top. */
export const SPRITE_NAMES = ['car', 'carInactive', 'moto', 'motoInactive'] as const;
export type SpriteName = (typeof SPRITE_NAMES)[number];
export const SPRITE_SIZE_PX = 180;
const SPRITE_PIXEL_RATIO = 3;

export type MapFeatureKind = 'line' | 'accuracyCircle' | 'dot' | 'vehicle';

/** A layer in the part of the style specification that Mapbox and MapLibre have in common. */
export interface MapLayer {
  id: string;
  type: 'line' | 'circle' | 'symbol';
  source: MapSourceId;
  filter: ['==', ['get', string], string | boolean];
  layout: Record<string, unknown>;
  paint: Record<string, unknown>;
}

type LayerStyle = Omit<MapLayer, 'id' | 'source'>;

const MAX_ZOOM = 22;

function matchKind(kind: MapFeatureKind): MapLayer['filter'] {
  return ['==', ['get', 'kind'], kind];
}

function createLineStyle(color: unknown, width: number): LayerStyle {
  return {
    type: 'line',
    filter: matchKind('line'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

const LAYER_STYLES = {
  casing: createLineStyle(MAP_COLORS.casing, 9),
  line: createLineStyle(['get', 'color'], 5.5),
  accuracyCircle: {
    type: 'circle',
    filter: matchKind('accuracyCircle'),
    layout: {},
    paint: {
      // The radius doubles with each zoom level, so the circle covers a constant distance.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'radiusAtZoom0'],
        MAX_ZOOM,
        ['*', ['get', 'radiusAtZoom0'], 2 ** MAX_ZOOM],
      ],
      'circle-color': MAP_COLORS.active,
      'circle-opacity': 0.12,
      'circle-stroke-color': MAP_COLORS.active,
      'circle-stroke-opacity': 0.35,
      'circle-stroke-width': 1,
    },
  },
  halo: {
    type: 'circle',
    filter: ['==', ['get', 'hasHalo'], true],
    layout: {},
    paint: { 'circle-radius': 24, 'circle-color': ['get', 'color'], 'circle-opacity': 0.16 },
  },
  dot: {
    type: 'circle',
    filter: matchKind('dot'),
    layout: {},
    paint: {
      'circle-radius': 6.5,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': MAP_COLORS.casing,
      'circle-stroke-width': 3,
    },
  },
  sprite: {
    type: 'symbol',
    filter: matchKind('vehicle'),
    layout: {
      'icon-image': ['get', 'sprite'],
      'icon-size': ['/', ['get', 'scale'], SPRITE_PIXEL_RATIO],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint: {},
  },
} satisfies Record<string, LayerStyle>;

function createLayer(source: MapSourceId, styleName: keyof typeof LAYER_STYLES): MapLayer {
  return { id: `${source}-${styleName}`, source, ...LAYER_STYLES[styleName] };
}

/** From bottom to top. Both casings are below both lines, so the route's two parts show no seam. */
export const MAP_LAYERS: MapLayer[] = [
  createLayer('vehicle', 'accuracyCircle'),
  createLayer('points', 'halo'),
  createLayer('route', 'casing'),
  createLayer('vehicle', 'casing'),
  createLayer('route', 'line'),
  createLayer('vehicle', 'line'),
  createLayer('points', 'sprite'),
  createLayer('points', 'dot'),
  createLayer('vehicle', 'sprite'),
];
