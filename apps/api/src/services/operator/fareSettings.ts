import type { FareRule } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import { listFareRules, saveFareRule } from '../../database/repositories/fareRules';
import { insertOperatorDecision } from '../../database/repositories/operatorDecisions';

export function listCityFareRules(context: BaseContext, cityId: string): Promise<FareRule[]> {
  return listFareRules(context.pool, cityId);
}

export function changeFareRule(
  context: BaseContext,
  operatorId: string,
  fareRule: FareRule,
): Promise<FareRule> {
  return runTransaction(context.pool, async (transaction) => {
    const decision = { operatorId, action: 'saveFareRule', fareRule } as const;
    await insertOperatorDecision(transaction, decision, context.clock.getNowMs());
    return saveFareRule(transaction, fareRule);
  });
}
