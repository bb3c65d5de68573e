import { defineRoute } from './route';

export const healthRoutes = {
  /** Answers 204 while the process runs. The app uses it as its reachability check. */
  checkLiveness: defineRoute({ method: 'get', path: '/health/live', access: 'public' }),
  /** Answers 204 while the database answers, and 503 otherwise. */
  checkReadiness: defineRoute({ method: 'get', path: '/health/ready', access: 'public' }),
};
