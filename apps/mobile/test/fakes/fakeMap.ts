import type { MapCamera, MapLabel, MapRenderer, MapSourceId, Position } from '@pertinho/shared';
import type { Feature, FeatureCollection } from 'geojson';
import { useEffect, useImperativeHandle } from 'react';
import type { MapViewProps } from '../../src/device/types';

/** Records what the app draws. */
export class FakeMap implements MapRenderer {
  readonly MapView = createFakeMapView(this);
  readonly features: Partial<Record<MapSourceId, Feature[]>> = {};
  /** The id of each source that was written, oldest first. */
  readonly updatedSourceIds: MapSourceId[] = [];
  readonly cameraMoves: MapCamera[] = [];
  labels: MapLabel[] = [];
  props: MapViewProps | null = null;

  setSourceData(sourceId: MapSourceId, data: FeatureCollection): void {
    this.features[sourceId] = data.features;
    this.updatedSourceIds.push(sourceId);
  }

  setLabels(labels: MapLabel[]): void {
    this.labels = labels;
  }

  moveCamera(camera: MapCamera): void {
    this.cameraMoves.push(camera);
  }

  /** Simulates a gesture that ends with `center` in the centre of the map. */
  panTo(center: Position): void {
    this.props?.onCameraChange({ center, zoom: this.props.initialCamera.zoom }, true);
  }

  getMarkerPosition(): Position {
    const marker = this.features.vehicle?.find(({ properties }) => properties?.kind === 'vehicle');
    const [lng, lat] = marker?.geometry.type === 'Point' ? marker.geometry.coordinates : [];
    if (lng === undefined || lat === undefined) throw new Error('The vehicle source has no marker');
    return { lat, lng };
  }

  setProps(props: MapViewProps): void {
    this.props = props;
  }
}

function createFakeMapView(map: FakeMap): (props: MapViewProps) => null {
  return function FakeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => map, []);
    useEffect(() => map.setProps({ ...props, ref: null }));
    return null;
  };
}
