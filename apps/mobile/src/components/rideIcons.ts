import type { Category, PaymentMethod } from '@pertinho/shared';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  moto: 'motorbike',
  car: 'car-side',
  car_plus: 'car-estate',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  pix: 'qrcode',
  card: 'credit-card-outline',
  cash: 'cash',
};
