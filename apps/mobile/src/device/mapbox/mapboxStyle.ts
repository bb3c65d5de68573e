import { MAP_COLORS } from '@pertinho/shared';

const AVENUE_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'].flatMap((roadClass) => [
  roadClass,
  `${roadClass}_link`,
]);
const STREET_CLASSES = ['tertiary', 'tertiary_link', 'street', 'street_limited'];
const MINOR_ROAD_CLASSES = ['service', 'track', 'pedestrian'];
const PARK_CLASSES = ['park', 'grass', 'wood', 'pitch', 'cemetery'];

function matchClasses(classes: string[]) {
  return ['match', ['get', 'class'], classes, true, false];
}

function createLayer(id: string, sourceLayer: string, definition: object) {
  return { id, source: 'streets', 'source-layer': sourceLayer, ...definition };
}

function createRoadLayer(id: string, classes: string[], color: string, widthAtZoom16: number) {
  const widthStops = [11, widthAtZoom16 / 10, 16, widthAtZoom16, 19, widthAtZoom16 * 4];
  return createLayer(id, 'road', {
    type: 'line',
    filter: matchClasses(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], ...widthStops],
    },
  });
}

function createNameStyle(layout: object) {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
      'text-size': 12,
      ...layout,
    },
    paint: {
      'text-color': MAP_COLORS.streetName,
      'text-halo-color': MAP_COLORS.street,
      'text-halo-width': 1.2,
    },
  };
}

/**
 * A quiet style over the Mapbox Streets v8 tileset. Mapbox adds the route and the markers only after
 * the style loads, so the style is inline and needs neither a TileJSON nor a sprite download.
 */
export const MAPBOX_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {
    streets: {
      type: 'vector',
      tiles: ['mapbox://tiles/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf'],
      maxzoom: 16,
      attribution: [
        '<a href="https://www.mapbox.com/about/maps/">© Mapbox</a>',
        '<a href="https://www.openstreetmap.org/copyright/">© OpenStreetMap</a>',
        '<a href="https://www.mapbox.com/contribute/">Improve this map</a>',
      ].join(' '),
    },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': MAP_COLORS.land } },
    createLayer('parks', 'landuse', {
      type: 'fill',
      filter: matchClasses(PARK_CLASSES),
      paint: { 'fill-color': MAP_COLORS.park },
    }),
    createLayer('water', 'water', { type: 'fill', paint: { 'fill-color': MAP_COLORS.water } }),
    createLayer('waterways', 'waterway', {
      type: 'line',
      paint: { 'line-color': MAP_COLORS.water, 'line-width': 2 },
    }),
    createLayer('buildings', 'building', {
      type: 'fill',
      minzoom: 16,
      paint: { 'fill-color': MAP_COLORS.building },
    }),
    createRoadLayer('minor-roads', MINOR_ROAD_CLASSES, MAP_COLORS.street, 3),
    createRoadLayer('streets', STREET_CLASSES, MAP_COLORS.street, 7),
    createRoadLayer('avenues', AVENUE_CLASSES, MAP_COLORS.avenue, 13),
    createLayer('point-of-interest-names', 'poi_label', {
      minzoom: 15,
      filter: ['<=', ['get', 'filterrank'], 1],
      ...createNameStyle({ 'text-size': 11 }),
    }),
    createLayer('road-names', 'road', {
      minzoom: 13,
      filter: matchClasses([...AVENUE_CLASSES, ...STREET_CLASSES]),
      ...createNameStyle({ 'symbol-placement': 'line' }),
    }),
    createLayer('settlement-names', 'place_label', {
      maxzoom: 15,
      filter: matchClasses(['settlement', 'settlement_subdivision']),
      ...createNameStyle({ 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 }),
    }),
  ],
});
