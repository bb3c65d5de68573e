import { BASE_MAP_TILES, MAP_COLORS, type BaseMapLayerKinds } from '@pertinho/shared';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

const SOURCE_ID = 'base-map';

const COLORS = {
  ...MAP_COLORS,
  avenueCasing: '#E9DEC2',
  landmarkLabel: '#4F6B5A',
  waterLabel: '#3F6785',
};

function selectFeatures<Layer extends keyof BaseMapLayerKinds>(
  layer: Layer,
  ...kinds: BaseMapLayerKinds[Layer][]
) {
  const filter: ExpressionSpecification = ['in', ['get', 'kind'], ['literal', kinds]];
  return { source: SOURCE_ID, 'source-layer': layer, filter };
}
type FeatureSelection = ReturnType<typeof selectFeatures>;

function createAreaLayer(kind: BaseMapLayerKinds['areas']): LayerSpecification {
  const paint = { 'fill-color': COLORS[kind] };
  return { id: `base-${kind}`, type: 'fill', ...selectFeatures('areas', kind), paint };
}

/** `widthPx` is the width at zoom 15. */
function createLineLayer(
  id: string,
  features: FeatureSelection,
  color: string,
  widthPx: number,
): LayerSpecification {
  const widthStops = [11, widthPx / 8, 15, widthPx, 19, widthPx * 7];
  return {
    id: `base-${id}`,
    type: 'line',
    ...features,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], ...widthStops],
    },
  };
}

function createLabelLayer(
  id: string,
  features: FeatureSelection,
  {
    minZoom,
    color,
    ...layout
  }: { minZoom: number; color: string } & SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    id: `base-${id}-labels`,
    type: 'symbol',
    ...features,
    minzoom: minZoom,
    layout: {
      'text-field': ['get', 'name'],
      // With no `glyphs` URL in the style, MapLibre draws text with the page's own fonts.
      'text-font': ['Manrope', 'sans-serif'],
      'text-size': 11,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': '#FFFFFFCC', 'text-halo-width': 1.2 },
  };
}

function createLabelLayers(): LayerSpecification[] {
  const alongLine = { 'symbol-placement': 'line', 'text-padding': 12 } as const;
  return [
    createLabelLayer('waterway', selectFeatures('waterways', 'river', 'stream'), {
      minZoom: 13,
      color: COLORS.waterLabel,
      ...alongLine,
    }),
    createLabelLayer('street', selectFeatures('roads', 'street', 'collector'), {
      minZoom: 14,
      color: COLORS.streetName,
      ...alongLine,
    }),
    createLabelLayer('avenue', selectFeatures('roads', 'avenue'), {
      minZoom: 12.5,
      color: COLORS.streetName,
      ...alongLine,
    }),
    {
      ...createLabelLayer('neighbourhood', selectFeatures('labels', 'neighbourhood'), {
        minZoom: 11,
        color: COLORS.streetName,
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-padding': 14,
      }),
      maxzoom: 14,
    },
    createLabelLayer('landmark', selectFeatures('labels', 'pointOfInterest'), {
      minZoom: 14,
      color: COLORS.landmarkLabel,
      'text-max-width': 7,
      // Below the point, so that a pin on the landmark does not cover its name.
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
    }),
  ];
}

/** Returns the style of the city's base map. The page must load the font "Manrope". */
export function createBaseMapStyle(apiUrl: string, cityId: string): StyleSpecification {
  const avenues = selectFeatures('roads', 'avenue');
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${apiUrl}${BASE_MAP_TILES.path}/${cityId}/{z}/{x}/{y}`],
        minzoom: BASE_MAP_TILES.minZoom,
        maxzoom: BASE_MAP_TILES.maxZoom,
        attribution:
          '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap</a> · IBGE',
      },
    },
    layers: [
      { id: 'base-land', type: 'background', paint: { 'background-color': COLORS.land } },
      createAreaLayer('park'),
      createAreaLayer('water'),
      createLineLayer('streams', selectFeatures('waterways', 'stream'), COLORS.water, 2.5),
      createLineLayer('rivers', selectFeatures('waterways', 'river'), COLORS.water, 8),
      createLineLayer('service-roads', selectFeatures('roads', 'service'), COLORS.street, 1.8),
      createLineLayer('streets', selectFeatures('roads', 'street'), COLORS.street, 4.5),
      createLineLayer('collectors', selectFeatures('roads', 'collector'), COLORS.street, 7),
      createLineLayer('avenue-casings', avenues, COLORS.avenueCasing, 12.5),
      createLineLayer('avenues', avenues, COLORS.avenue, 10.5),
      ...createLabelLayers(),
    ],
  };
}
