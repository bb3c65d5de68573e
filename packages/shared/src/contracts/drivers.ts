import * as z from 'zod';
import { cpfSchema, licenceNumberSchema, plateSchema } from '../input/documents';
import { createTextSchema } from '../input/text';
import { photoSchema } from './account';
import { categorySchema, idSchema } from './common';
import { defineRoute } from './route';

export type DriverErrorCode = 'DRIVER_NOT_APPROVED' | 'CPF_IN_USE' | 'PLATE_IN_USE';

const vehicleTextSchema = createTextSchema(40).min(1, 'REQUIRED');

export const vehicleSchema = z.object({
  category: categorySchema,
  make: vehicleTextSchema,
  model: vehicleTextSchema,
  colour: vehicleTextSchema,
  plate: plateSchema,
  year: z.coerce
    .number<number | string>('YEAR_INVALID')
    .int('YEAR_INVALID')
    .min(1950, 'YEAR_INVALID')
    .max(2100, 'YEAR_INVALID'),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const approvalSchema = z.enum(['pending', 'approved', 'rejected']);
export type Approval = z.infer<typeof approvalSchema>;

export const driverApplicationSchema = z.object({
  cpf: cpfSchema,
  licenceNumber: licenceNumberSchema,
  vehicle: vehicleSchema,
  facePhotoId: idSchema,
  licencePhotoId: idSchema,
  vehiclePhotoId: idSchema,
});
export type DriverApplication = z.infer<typeof driverApplicationSchema>;

/** A driver's documents and availability, as the driver and operators see them. */
export const driverProfileSchema = z.object({
  /** Increments on each change that needs approval. */
  version: z.int(),
  cpf: z.string(),
  licenceNumber: z.string(),
  vehicle: vehicleSchema,
  facePhoto: photoSchema,
  licencePhoto: photoSchema,
  vehiclePhoto: photoSchema,
  approval: approvalSchema,
  rejectReason: z.string().nullable(),
  submittedAtMs: z.int(),
  online: z.boolean(),
  /** Why the server set the driver offline. Going online clears it. */
  offlineReason: z.enum(['offersExpired']).nullable(),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

export const driverRoutes = {
  submitDriverApplication: defineRoute({
    method: 'put',
    path: '/driver/application',
    access: ['driver'],
    body: driverApplicationSchema,
    response: driverProfileSchema,
  }),
  setAvailability: defineRoute({
    method: 'put',
    path: '/driver/availability',
    access: ['driver'],
    body: z.object({ online: z.boolean() }),
    response: driverProfileSchema,
  }),
};
