import { apiRoutes } from '@pertinho/shared';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { callApi } from '../test/apiClient';
import { startTestServer } from '../test/testServer';

describe('HTTP application', () => {
  it('reports readiness while the database answers', async () => {
    const server = await startTestServer();

    const response = await callApi(server, apiRoutes.checkReadiness);

    expect(response.status).toBe(204);
  });

  it.each([
    ['en-US,en;q=0.9', 'We could not find that.'],
    ['pt-BR', 'Não encontramos o que você procura.'],
    ['es', 'Não encontramos o que você procura.'],
  ])('translates an error for Accept-Language %s', async (acceptLanguage, expectedMessage) => {
    const server = await startTestServer();

    const response = await supertest(server.url)
      .get('/unknown')
      .set('Accept-Language', acceptLanguage);

    expect(response.body).toEqual({ error: { code: 'NOT_FOUND', message: expectedMessage } });
  });

  it('names the body when its JSON is malformed', async () => {
    const server = await startTestServer();

    const response = await supertest(server.url).post('/auth/code').type('json').send('{"phone":');

    expect(response).toMatchObject({
      status: 400,
      body: { error: { fields: { body: expect.any(String) } } },
    });
  });

  it('refuses a body over 64 KB', async () => {
    const server = await startTestServer();

    const response = await supertest(server.url)
      .post('/auth/code')
      .send({ phone: '9'.repeat(70_000) });

    expect(response.status).toBe(413);
  });

  it('limits requests by the client address that a trusted proxy forwards', async () => {
    const server = await startTestServer({ environment: { IP_REQUESTS_PER_MINUTE: '1' } });
    const getStatus = async (address: string) =>
      (await supertest(server.url).get('/health/live').set('X-Forwarded-For', address)).status;

    const statuses = [
      await getStatus('192.0.2.1'),
      await getStatus('192.0.2.2'),
      await getStatus('192.0.2.1'),
    ];

    expect(statuses).toEqual([204, 204, 429]);
  });
});
