import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { queryRows } from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { TEST_FARE_RULE, startTestServer } from '../../../test/testServer';
import { createOperator, type TestUser } from '../../../test/userFactories';

const NEW_RULE = { ...TEST_FARE_RULE, perKmCents: 250, active: false };

function saveMotoRule(operator: TestUser, cityId: string) {
  return callApi(operator, apiRoutes.saveFareRule, {
    params: { cityId, category: 'moto' },
    body: NEW_RULE,
  });
}

describe('saving a fare rule', () => {
  it('changes that category alone', async () => {
    const server = await startTestServer();
    const operator = await createOperator(server);

    await saveMotoRule(operator, server.cityId);

    const { body } = await callApi(operator, apiRoutes.listFareRules, {
      params: { cityId: server.cityId },
    });
    expect(body).toMatchObject([NEW_RULE, TEST_FARE_RULE, TEST_FARE_RULE]);
  });

  it('records the operator and the new rule', async () => {
    const server = await startTestServer();
    const operator = await createOperator(server);

    await saveMotoRule(operator, server.cityId);

    expect(await queryRows(server, 'SELECT * FROM operator_decisions')).toMatchObject([
      { operator_id: operator.id, fare_rule: NEW_RULE },
    ]);
  });

  it('answers 404 for an unknown city', async () => {
    const operator = await createOperator(await startTestServer());

    const response = await saveMotoRule(operator, crypto.randomUUID());

    expect(response.status).toBe(404);
  });
});
