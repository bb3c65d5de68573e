import { z } from 'zod';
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

export const positionQuerySchema = z.object({
  lat: z.coerce.number<number>().pipe(positionSchema.shape.lat),
  lng: z.coerce.number<number>().pipe(positionSchema.shape.lng),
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
