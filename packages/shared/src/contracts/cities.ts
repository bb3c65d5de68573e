import * as z from 'zod';
import { createTextSchema } from '../input/text';
import { idSchema, positionSchema, roleSchema } from './common';
import { defineRoute } from './route';

export const citySchema = z.object({
  id: idSchema,
  name: z.string(),
  state: z.string().length(2),
  center: positionSchema,
  radiusKm: z.int(),
  timeZone: z.string(),
  active: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

/** The API's public vector tiles, at `<path>/<cityId>/<z>/<x>/<y>`. */
export const BASE_MAP_TILES = { path: '/map-tiles', minZoom: 8, maxZoom: 14 } as const;

/** The layers of a base map tile, and the values of their features' `kind` property. */
export interface BaseMapLayerKinds {
  areas: 'park' | 'water';
  waterways: 'river' | 'stream';
  roads: 'avenue' | 'collector' | 'street' | 'service';
  labels: 'neighbourhood' | 'pointOfInterest';
}

export const MAX_ADDRESS_TEXT_LENGTH = 200;
export const MAX_SEARCH_TEXT_LENGTH = 100;

export const addressSchema = positionSchema.extend({
  /** The first line: "Rua 15-A, 120" or "Shopping Rio Verde". */
  label: createTextSchema(MAX_ADDRESS_TEXT_LENGTH).min(1, 'REQUIRED'),
  /** The second line: a neighbourhood, or the street of a point of interest. It may be empty. */
  detail: createTextSchema(MAX_ADDRESS_TEXT_LENGTH),
});
export type Address = z.infer<typeof addressSchema>;

export const addressResultSchema = addressSchema.extend({
  kind: z.enum(['houseNumber', 'street', 'neighbourhood', 'pointOfInterest']),
});
export type AddressResult = z.infer<typeof addressResultSchema>;

// Number('') is 0, which is a valid coordinate.
const coordinateQuerySchema = z.transform<number, number>((value) =>
  String(value).trim() === '' ? NaN : Number(value),
);

export const positionQuerySchema = z.object({
  lat: coordinateQuerySchema.pipe(positionSchema.shape.lat),
  lng: coordinateQuerySchema.pipe(positionSchema.shape.lng),
});

export const cityRoutes = {
  /** The active cities, by name. */
  listCities: defineRoute({
    method: 'get',
    path: '/cities',
    access: 'signedIn',
    response: z.array(citySchema),
  }),
  /** Autocomplete within the caller's city. */
  searchAddresses: defineRoute({
    method: 'get',
    path: '/addresses/search',
    access: ['passenger'],
    query: z.object({ text: createTextSchema(MAX_SEARCH_TEXT_LENGTH).min(1, 'REQUIRED') }),
    response: z.array(addressResultSchema),
  }),
  /** Names a position. The result keeps the given coordinates. */
  reverseGeocode: defineRoute({
    method: 'get',
    path: '/addresses/reverse',
    access: roleSchema.options,
    // The emergency sheet names the last position, also for a suspended user.
    allowsSuspended: true,
    query: positionQuerySchema,
    response: addressSchema,
  }),
};
