import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';
import * as z from 'zod';

export { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';

const documentNumberSchema = z
  .string('REQUIRED')
  .overwrite((text) => text.replace(/[\s./-]/g, '').toUpperCase())
  .min(1, { error: 'REQUIRED', abort: true });

export const cpfSchema = documentNumberSchema.refine(
  (cpf) => /^\d{11}$/.test(cpf) && isValidCpf(cpf),
  'CPF_INVALID',
);

export const licenceNumberSchema = documentNumberSchema.regex(/^\d{11}$/, 'LICENCE_INVALID');

export const plateSchema = documentNumberSchema.refine(
  (plate) => plate.length === 7 && isValidLicensePlate(plate),
  'PLATE_INVALID',
);
