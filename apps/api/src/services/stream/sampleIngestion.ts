import {
  locationSampleSchema,
  type LocationSample,
  type RouteResponse,
  type apiRoutes,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { countMessages } from '../../database/repositories/messages';
import { findPendingOffer } from '../../database/repositories/offers';
import { findOpenRide } from '../../database/repositories/rideViews';
import { ValidationError } from '../../errors/appErrors';
import type { PartyCaller } from '../auth/authorization';
import { validateSample } from './sampleValidation';

type UploadResult = RouteResponse<typeof apiRoutes.uploadSamples>;

/** Takes a live sample from a socket. Resolves after its commit. */
export async function ingestSample(
  { clock, tracking }: AppContext,
  caller: PartyCaller,
  sample: LocationSample,
) {
  const update = await tracking.addSamples(caller, [validateSample(sample, clock.getNowMs())]);
  return { serverTimeMs: clock.getNowMs(), tracking: update };
}

function partitionSamples(inputs: unknown[], nowMs: number) {
  const samples: LocationSample[] = [];
  const rejections: UploadResult['rejections'] = [];
  for (const [index, input] of inputs.entries()) {
    try {
      const result = locationSampleSchema.safeParse(input);
      if (!result.success) throw new ValidationError(result.error.issues);
      samples.push(validateSample(result.data, nowMs));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      const fields = error.issues.map(({ path }) => path.join('.') || 'sample');
      rejections.push({ index, reason: `Invalid ${fields.join(', ')}` });
    }
  }
  return { samples, rejections };
}

async function findRideVersion({ pool }: AppContext, userId: string) {
  const ride = await findOpenRide(pool, userId);
  if (!ride) return null;
  return { id: ride.id, version: ride.version, messageCount: await countMessages(pool, ride.id) };
}

/** Stores the valid ones of `inputs`, and returns what a phone with no socket would miss. */
export async function ingestUpload(
  context: AppContext,
  caller: PartyCaller,
  inputs: unknown[],
): Promise<UploadResult> {
  const { pool, clock, tracking, realtime } = context;
  const { samples, rejections } = partitionSamples(inputs, clock.getNowMs());
  const update = await tracking.addSamples(caller, samples);
  // The next upload may reach a process whose tracker has not seen these samples.
  if (caller.role === 'driver') realtime.notifyOtherProcesses(caller.userId);

  const [offer = null, ride] = await Promise.all([
    findPendingOffer(pool, caller.userId, clock.getNowMs()),
    findRideVersion(context, caller.userId),
  ]);
  return { serverTimeMs: clock.getNowMs(), tracking: update, rejections, offer, ride };
}
