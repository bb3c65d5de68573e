import type { Alert } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import {
  countOpenAlerts,
  getAlert,
  listAlerts,
  setAlertHandled,
} from '../../database/repositories/alerts';
import { insertOperatorDecision } from '../../database/repositories/operatorDecisions';
import { loadPage } from '../pagination';

export async function getAlertPage(
  { pool }: BaseContext,
  { state, cursor }: { state: 'open' | 'handled'; cursor?: string },
) {
  const page = await loadPage(cursor, (range) => listAlerts(pool, state === 'handled', range));
  return { ...page, openCount: await countOpenAlerts(pool) };
}

export function getAlertDetails(context: BaseContext, alertId: string): Promise<Alert> {
  return getAlert(context.pool, alertId);
}

export async function markAlertHandled(
  context: BaseContext,
  operatorId: string,
  alertId: string,
): Promise<Alert> {
  await runTransaction(context.pool, async (transaction) => {
    if (!(await setAlertHandled(transaction, alertId))) return;
    const decision = { operatorId, action: 'handleAlert', alertId } as const;
    await insertOperatorDecision(transaction, decision, context.clock.getNowMs());
  });
  const alert = await getAlert(context.pool, alertId);
  context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
  return alert;
}
