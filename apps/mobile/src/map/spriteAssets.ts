import type { SpriteName } from '@pertinho/shared';
import car from '@pertinho/shared/assets/car.png';
import carInactive from '@pertinho/shared/assets/carInactive.png';
import moto from '@pertinho/shared/assets/moto.png';
import motoInactive from '@pertinho/shared/assets/motoInactive.png';

export const SPRITE_ASSETS: Record<SpriteName, number> = { car, carInactive, moto, motoInactive };
