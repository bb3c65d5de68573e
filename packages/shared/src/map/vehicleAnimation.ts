import type { FeatureCollection } from 'geojson';
import type { Position } from '../contracts/common';
import type { TrackingUpdate } from '../contracts/tracking';
import {
  createRouteLine,
  decodePolyline,
  estimateMarkerPosition,
  findFractionalIndex,
  getPositionAtOffset,
  getRemainingPositions,
  hasLowAccuracy,
  isMarkerAtRest,
  listLinePositions,
  updateMarker,
  type MarkerPosition,
  type MarkerState,
  type RouteLine,
} from '../tracking';
import { createLocalUpdate, type RouteProgress } from './localUpdate';
import {
  collectFeatures,
  createAccuracyFeature,
  createLineFeature,
  createVehicleFeature,
} from './mapFeatures';
import type { MapLabel } from './mapRenderer';
import { isPositionUnknown, type TrackedVehicle } from './mapScene';

/** The long part of the route is redrawn each time that the vehicle has driven this far. */
const ROUTE_CHUNK_M = 200;

interface VehicleFrame {
  /** The marker and the first two chunks of the route. */
  vehicleData: FeatureCollection;
  /** The route after its first chunk. It is the same object until that chunk is driven. */
  routeData: FeatureCollection;
  labels: MapLabel[];
  isAtRest: boolean;
}

function getPositionsBetween(line: RouteLine, startM: number, endM: number): Position[] {
  const getNextIndex = (offsetM: number) => Math.ceil(findFractionalIndex(line.offsetsM, offsetM));
  return [
    getPositionAtOffset(line, startM),
    ...listLinePositions(line, getNextIndex(startM), getNextIndex(endM)),
    getPositionAtOffset(line, endM),
  ];
}

/** Turns the updates of one vehicle into the GeoJSON of any instant. It reads no clock. */
export class VehicleAnimation {
  private marker: MarkerState | null = null;
  private progress: RouteProgress | null = null;
  private localReceipt = { sampleTs: NaN, receivedAtMs: 0 };
  private routeCache = { key: '', data: collectFeatures([]) };

  constructor(private vehicle: TrackedVehicle) {}

  /** With `isAnimated` false, the marker jumps to each update. */
  setVehicle(vehicle: TrackedVehicle, nowMs: number, isAnimated: boolean): void {
    this.vehicle = vehicle;
    const { route } = vehicle;
    if (route?.id !== this.progress?.routeId) {
      const line = route && createRouteLine(decodePolyline(route.polyline));
      this.progress = line && { routeId: route.id, line, offsetM: 0 };
    }
    const update = this.getLatestUpdate(nowMs);
    const hasClockSteppedBack = nowMs < (this.marker?.startMs ?? nowMs);
    const previousMarker = isAnimated && !hasClockSteppedBack ? this.marker : null;
    this.marker = update && updateMarker(previousMarker, update, route, nowMs);
  }

  getPosition(nowMs: number): MarkerPosition | null {
    return this.marker && estimateMarkerPosition(this.marker, nowMs);
  }

  /** Returns the marker, its label and the route ahead of it. */
  getCameraTarget(nowMs: number): { positions: Position[]; labels: MapLabel[] } {
    const { progress } = this;
    const position = this.getPosition(nowMs);
    const routePositions = progress ? getRemainingPositions(progress.line, progress.offsetM) : [];
    const positions = position ? [position, ...routePositions] : routePositions;
    return { positions, labels: this.getLabels(nowMs) };
  }

  advanceFrame(nowMs: number): VehicleFrame {
    const { category, connectionState } = this.vehicle;
    const position = this.getPosition(nowMs);
    // Off the route, the line stays as it was until a new route arrives.
    if (
      this.progress &&
      position?.offsetM != null &&
      this.marker?.route?.id === this.progress.routeId
    ) {
      this.progress.offsetM = position.offsetM;
    }

    const variant = isPositionUnknown(connectionState) ? 'inactive' : 'active';
    const accuracyM = this.marker?.update.accuracyM ?? 0;
    const hasCircle = variant === 'active' && hasLowAccuracy({ accuracyM });
    return {
      vehicleData: collectFeatures([
        position && hasCircle ? createAccuracyFeature(position, accuracyM) : null,
        createLineFeature(this.getChunkPositions(0, 2), variant),
        position && createVehicleFeature({ ...position, category }, variant),
      ]),
      routeData: this.getRouteData(variant),
      labels: this.getLabels(nowMs),
      isAtRest: this.isAtRest(nowMs),
    };
  }

  private isAtRest(nowMs: number): boolean {
    return !this.marker || isMarkerAtRest(this.marker, nowMs);
  }

  private getLabels(nowMs: number): MapLabel[] {
    const { connectionState, ageLabel } = this.vehicle;
    // A label is a native view, which is too slow to move on every frame.
    if (!ageLabel || !isPositionUnknown(connectionState) || !this.isAtRest(nowMs)) return [];
    const position = this.getPosition(nowMs);
    return position ? [{ id: 'age', variant: 'age', position, text: ageLabel }] : [];
  }

  private getLatestUpdate(nowMs: number): TrackingUpdate | null {
    const { update, localSample } = this.vehicle;
    if (!localSample) return update;
    if (localSample.ts !== this.localReceipt.sampleTs) {
      this.localReceipt = { sampleTs: localSample.ts, receivedAtMs: nowMs };
    }
    // The sample's own time is on the phone's clock, which can differ from that of `nowMs`.
    return createLocalUpdate({ ...localSample, ts: this.localReceipt.receivedAtMs }, this.progress);
  }

  private getChunkIndex(): number {
    return Math.floor((this.progress?.offsetM ?? 0) / ROUTE_CHUNK_M);
  }

  /** Returns the undriven route between two chunk boundaries, counted from the vehicle's chunk. */
  private getChunkPositions(startChunk: number, endChunk: number): Position[] {
    if (!this.progress) return [];
    const { line, offsetM } = this.progress;
    const startM = Math.max(offsetM, (this.getChunkIndex() + startChunk) * ROUTE_CHUNK_M);
    const endM = Math.min(line.lengthM, (this.getChunkIndex() + endChunk) * ROUTE_CHUNK_M);
    return startM < endM ? getPositionsBetween(line, startM, endM) : [];
  }

  // Both parts have the second chunk, so no gap shows when a map applies them in different frames.
  private getRouteData(variant: 'active' | 'inactive'): FeatureCollection {
    const key = [this.progress?.routeId, this.getChunkIndex(), variant].join();
    if (key !== this.routeCache.key) {
      const line = createLineFeature(this.getChunkPositions(1, Infinity), variant);
      this.routeCache = { key, data: collectFeatures([line]) };
    }
    return this.routeCache.data;
  }
}
