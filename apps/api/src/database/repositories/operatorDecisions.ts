import type { FareRule } from '@pertinho/shared';
import type { Database } from '../pool';

/** Exactly one of `userId`, `rideId`, `alertId` and `fareRule` is the subject. */
export interface OperatorDecision {
  operatorId: string;
  action:
    | 'approveDriver'
    | 'rejectDriver'
    | 'suspendAccount'
    | 'reinstateAccount'
    | 'cancelRide'
    | 'finishRide'
    | 'handleAlert'
    | 'saveFareRule';
  userId?: string;
  rideId?: string;
  alertId?: string;
  fareRule?: FareRule;
  reason?: string;
}

export async function insertOperatorDecision(
  database: Database,
  decision: OperatorDecision,
  nowMs: number,
): Promise<void> {
  const { operatorId, action, userId, rideId, alertId, fareRule, reason } = decision;
  await database.query(
    `INSERT INTO operator_decisions
       (operator_id, action, user_id, ride_id, alert_id, fare_rule, reason, decided_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [operatorId, action, userId, rideId, alertId, fareRule, reason, new Date(nowMs)],
  );
}
