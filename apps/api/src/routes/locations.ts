import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { ingestUpload } from '../services/stream/sampleIngestion';
import type { MountRoute } from './contractRouter';

export function mountLocationRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.uploadSamples, ({ caller, body }) =>
    ingestUpload(context, caller, body.samples),
  );
}
