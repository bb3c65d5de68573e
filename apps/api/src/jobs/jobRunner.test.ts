import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { queryRows, raiseEmergency } from '../../test/accountFlows';
import { startServerBehindDatabaseProxy } from '../../test/databaseProxy';
import { createRide } from '../../test/rideFactories';
import { createOperator } from '../../test/userFactories';
import { runJob, startJobRunner } from './jobRunner';

const OUTAGE_DURATION_MS = 2_000;
const WAIT_OPTIONS = { timeout: 20_000 };

/** Cuts the link to PostgreSQL while a worker sends an emergency SMS, and later restores it. */
async function interruptEmergencySms() {
  // graphile-worker prints a trace when it loses its connection.
  vi.spyOn(console, 'trace').mockReturnValue();
  const { server, proxy } = await startServerBehindDatabaseProxy({ startJobRunner });
  await createOperator(server);
  const { passenger, ride } = await createRide(server, 'in_progress');
  const sendSms = vi.spyOn(server.smsGateway, 'send').mockImplementationOnce(() => {
    proxy.cut();
    return Promise.reject(new Error('The network is down'));
  });
  await raiseEmergency(server, passenger, ride.id);
  await vi.waitFor(() => expect(sendSms).toHaveBeenCalled(), WAIT_OPTIONS);
  await delay(OUTAGE_DURATION_MS);
  proxy.restore();
  return server;
}

describe('a job that a PostgreSQL outage interrupts', () => {
  it('fault case 30: runs again once its lock is over a minute old', async () => {
    const server = await interruptEmergencySms();
    server.clock.advanceTime(120_000);

    await runJob(server.context, 'unlockAbandonedJobs', {});

    await expect.poll(() => server.smsGateway.messages, WAIT_OPTIONS).toHaveLength(1);
  });

  it('stays locked while its worker could still be running it', async () => {
    const server = await interruptEmergencySms();

    await runJob(server.context, 'unlockAbandonedJobs', {});

    const lockedJobs = await queryRows(
      server,
      'SELECT task_identifier AS name FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
    expect(lockedJobs).toContainEqual({ name: 'sendOperatorEmergencySms' });
  });
});
