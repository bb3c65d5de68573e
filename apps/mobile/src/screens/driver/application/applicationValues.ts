import { driverApplicationSchema, formatCpf, type DriverProfile } from '@pertinho/shared';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { applicationDraftSchema } from '../../../store/applicationDraft';

export const applicationFormSchema = driverApplicationSchema.extend({
  photoUrls: applicationDraftSchema.shape.values.shape.photoUrls,
});

export type ApplicationValues = z.input<typeof applicationFormSchema>;

export type ApplicationForm = UseFormReturn<
  ApplicationValues,
  unknown,
  z.output<typeof applicationFormSchema>
>;

const EMPTY_VALUES: ApplicationValues = {
  cpf: '',
  licenceNumber: '',
  vehicle: { category: 'car', make: '', model: '', colour: '', plate: '', year: '' },
  facePhotoId: '',
  licencePhotoId: '',
  vehiclePhotoId: '',
  photoUrls: { face: '', licence: '', vehicle: '' },
};

export function getApplicationValues(profile: DriverProfile | null): ApplicationValues {
  if (!profile) return EMPTY_VALUES;

  const { cpf, licenceNumber, vehicle, facePhoto, licencePhoto, vehiclePhoto } = profile;
  return {
    cpf: formatCpf(cpf),
    licenceNumber,
    vehicle: { ...vehicle, year: String(vehicle.year) },
    facePhotoId: facePhoto.id,
    licencePhotoId: licencePhoto.id,
    vehiclePhotoId: vehiclePhoto.id,
    photoUrls: { face: facePhoto.url, licence: licencePhoto.url, vehicle: vehiclePhoto.url },
  };
}
