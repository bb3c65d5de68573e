import type { BaseContext } from '../../context';
import { purgeData, type RetainedData } from '../../database/repositories/retention';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions';
import { DAY_MS } from '../durations';

export async function purgeExpiredData({
  pool,
  config,
  clock,
  logger,
}: BaseContext): Promise<void> {
  const rideDataRetentionMs = config.RETENTION_DAYS * DAY_MS;
  const retentionMs: Record<RetainedData, number> = {
    traces: rideDataRetentionMs,
    paths: rideDataRetentionMs,
    messages: rideDataRetentionMs,
    alertPositions: rideDataRetentionMs,
    emergencyLinkPositions: rideDataRetentionMs,
    lastPositions: DAY_MS,
    // A driver can take days to finish the application that the photos are for.
    unusedPhotos: 7 * DAY_MS,
    unregisteredNumbers: 7 * DAY_MS,
    sessions: SESSION_IDLE_TIMEOUT_MS,
    // The row outlives its code because it holds the count of wrong attempts.
    signInCodes: DAY_MS,
    rateLimits: 0,
  };

  for (const data of Object.keys(retentionMs) as RetainedData[]) {
    const rowCount = await purgeData(pool, data, clock.getNowMs() - retentionMs[data]);
    logger.info({ data, rowCount }, 'Purged expired data');
  }
}
