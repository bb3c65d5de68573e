import type { MapLayer } from '@pertinho/shared';
import { CircleLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import { memo, type ComponentProps } from 'react';

const LAYER_COMPONENTS = { line: LineLayer, circle: CircleLayer, symbol: SymbolLayer };

type LayerFilter = ComponentProps<typeof LineLayer>['filter'];

function toCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Draws a layer of the style specification, whose `line-width` is this library's `lineWidth`. */
export const MapboxLayer = memo(function MapboxLayer({ layer }: { layer: MapLayer }) {
  const Layer = LAYER_COMPONENTS[layer.type];
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  const style = Object.fromEntries(properties.map(([name, value]) => [toCamelCase(name), value]));
  return (
    <Layer
      id={layer.id}
      sourceID={layer.source}
      filter={layer.filter as LayerFilter}
      style={style}
    />
  );
});
