import type { MapLayer } from '@pertinho/shared';
import { CircleLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';

function toCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Draws a layer of the style specification, whose `line-width` is this library's `lineWidth`. */
export const MapboxLayer = memo(function MapboxLayer({ layer }: { layer: MapLayer }) {
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  const style = Object.fromEntries(properties.map(([name, value]) => [toCamelCase(name), value]));
  const props = { id: layer.id, sourceID: layer.source, filter: layer.filter, style };
  switch (layer.type) {
    case 'line':
      return <LineLayer {...props} />;
    case 'circle':
      return <CircleLayer {...props} />;
    case 'symbol':
      return <SymbolLayer {...props} />;
  }
});
