import { categorySchema, photoKindSchema } from '@pertinho/shared';
import { z } from 'zod';

/** A driver's application as typed so far, which is not validated yet. */
export const applicationDraftSchema = z.object({
  /** The version of the profile that the draft changes, or null for a first application. */
  profileVersion: z.int().nullable(),
  step: z.enum(['documents', 'vehicle', 'photos']),
  values: z.object({
    cpf: z.string(),
    licenceNumber: z.string(),
    vehicle: z.object({
      category: categorySchema,
      make: z.string(),
      model: z.string(),
      colour: z.string(),
      plate: z.string(),
      year: z.union([z.string(), z.number()]),
    }),
    facePhotoId: z.string(),
    licencePhotoId: z.string(),
    vehiclePhotoId: z.string(),
    photoUrls: z.record(photoKindSchema, z.string()),
  }),
});
export type ApplicationDraft = z.infer<typeof applicationDraftSchema>;
