import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { device } from './device';
import { driver } from './driver';
import { history } from './history';
import { map } from './map';
import { notifications } from './notifications';
import { operator } from './operator';
import { passenger } from './passenger';
import { ride } from './ride';

export const portuguese = {
  account,
  auth,
  common,
  device,
  driver,
  history,
  map,
  notifications,
  operator,
  passenger,
  ride,
};

/** The keys that every language must have. */
export type Translations = typeof portuguese;
