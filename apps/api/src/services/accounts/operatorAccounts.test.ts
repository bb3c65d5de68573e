import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { NEW_PHONE, signIn } from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { startTestServer } from '../../../test/testServer';
import { createPassenger } from '../../../test/userFactories';
import { createOperatorAccount } from './operatorAccounts';

const name = 'Ana Lima';

describe('createOperatorAccount', () => {
  it('creates an operator who signs in with a code', async () => {
    const server = await startTestServer();

    await createOperatorAccount(server.context.pool, { phone: '(62) 99999-0000', name });

    expect((await signIn(server)).user).toMatchObject({ role: 'operator', name, city: null });
  });

  it('renames the operator who already has the number', async () => {
    const { pool } = (await startTestServer()).context;
    const { id } = await createOperatorAccount(pool, { phone: NEW_PHONE, name: 'Ana' });

    const operator = await createOperatorAccount(pool, { phone: NEW_PHONE, name });

    expect(operator).toMatchObject({ id, name });
  });

  it('revokes a session that the number opened before', async () => {
    const server = await startTestServer();
    const session = await signIn(server);

    await createOperatorAccount(server.context.pool, { phone: NEW_PHONE, name });

    expect((await callApi(session, apiRoutes.listActiveRides)).status).toBe(401);
  });

  it("refuses a passenger's number", async () => {
    const server = await startTestServer();
    const { phone } = await createPassenger(server);

    const creation = createOperatorAccount(server.context.pool, { phone, name });

    await expect(creation).rejects.toThrow('belongs to a passenger');
  });

  it('names the argument that is invalid', async () => {
    const { pool } = (await startTestServer()).context;

    const creation = createOperatorAccount(pool, { phone: '(64) 3222-0000', name });

    await expect(creation).rejects.toThrow('phone: This is a landline');
  });
});
