import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { cityRoutes } from './cities';
import { deletionRoutes } from './deletion';
import { driverRoutes } from './drivers';
import { healthRoutes } from './health';
import { historyRoutes } from './history';
import { locationRoutes } from './locations';
import { offerRoutes } from './offers';
import { operatorRoutes } from './operator';
import { quoteRoutes } from './quotes';
import { rideRoutes } from './rides';
import { safetyRoutes } from './safety';
import { shareRoutes } from './share';
import { stateRoutes } from './state';

/** Every REST route of the server. */
export const apiRoutes = {
  ...accountRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...cityRoutes,
  ...deletionRoutes,
  ...driverRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...locationRoutes,
  ...offerRoutes,
  ...operatorRoutes,
  ...quoteRoutes,
  ...rideRoutes,
  ...safetyRoutes,
  ...shareRoutes,
  ...stateRoutes,
};
