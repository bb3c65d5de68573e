import { describe, expect, it, vi } from 'vitest';
import {
  NEW_PHONE,
  advanceRateLimitTime,
  findTablesContaining,
  requestCode,
  verifyCode,
} from '../../../test/accountFlows';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createPassenger } from '../../../test/userFactories';
import { MINUTE_MS } from '../durations';

function submitWrongCodes(server: TestServer, count: number) {
  const wrongCode = server.smsGateway.getLastCode(NEW_PHONE) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(server, NEW_PHONE, wrongCode)));
}

async function requestCodeEachMinute(server: TestServer, count: number) {
  for (let index = 0; index < count; index++) {
    await requestCode(server);
    await advanceRateLimitTime(server, MINUTE_MS);
  }
}

describe('requesting a code', () => {
  it('sends six digits to the number as typed', async () => {
    const server = await startTestServer();

    const response = await requestCode(server, '(64) 99999-0000');

    expect(response.body).toEqual({ resendAfterS: 60 });
    expect(server.smsGateway.messages).toEqual([
      { phone: '+5564999990000', text: expect.stringMatching(/\b\d{6}\b/) },
    ]);
  });

  it('stores neither the code, the number nor the IP address', async () => {
    const server = await startTestServer();

    await requestCode(server);

    const codeAsColumn = `,${server.smsGateway.getLastCode(NEW_PHONE)},`;
    const texts = [codeAsColumn, NEW_PHONE.slice(3), '127.0.0.1'];
    expect(await findTablesContaining(server, texts)).toEqual([]);
  });

  it('sends one code for concurrent requests', async () => {
    const server = await startTestServer();

    await Promise.all(Array.from({ length: 8 }, () => requestCode(server)));

    expect(server.smsGateway.messages).toHaveLength(1);
  });

  it('refuses a second code within a minute, also after a restart', async () => {
    const server = await startTestServer();
    await requestCode(server);
    await server.restart();

    const response = await requestCode(server);

    expect(response.body.error).toMatchObject({
      code: 'CODE_RATE_LIMITED',
      retryAfterS: expect.any(Number),
    });
  });

  it('refuses a sixth code within an hour', async () => {
    const server = await startTestServer();
    await requestCodeEachMinute(server, 5);

    const response = await requestCode(server);

    expect(response.body.error.code).toBe('CODE_RATE_LIMITED');
    expect(server.smsGateway.messages).toHaveLength(5);
  });

  it('refuses the 201st request of an IP address within an hour', async () => {
    const server = await startTestServer();
    for (let index = 100; index < 300; index++) await requestCode(server, `+5564999990${index}`);

    const response = await requestCode(server);

    expect(response.body.error.code).toBe('CODE_RATE_LIMITED');
    expect(server.smsGateway.messages).toHaveLength(200);
  });

  it('refuses an unregistered number past the daily cap', async () => {
    const server = await startTestServer({ environment: { DAILY_UNREGISTERED_CODE_LIMIT: '1' } });
    await requestCode(server, '+5564999990001');

    const response = await requestCode(server);

    expect(response.body.error.code).toBe('REGISTRATION_UNAVAILABLE');
  });

  it('serves only existing accounts when the daily cap is 0', async () => {
    const server = await startTestServer({ environment: { DAILY_UNREGISTERED_CODE_LIMIT: '0' } });
    const { phone } = await createPassenger(server);

    await requestCode(server);
    await requestCode(server, phone);

    expect(server.smsGateway.messages).toMatchObject([{ phone }]);
  });

  it('reports a gateway failure', async () => {
    const server = await startTestServer();
    server.smsGateway.isFailing = true;

    const response = await requestCode(server);

    expect(response.body.error).toMatchObject({ code: 'SMS_UNAVAILABLE', retryAfterS: 60 });
  });

  it('does not count failed messages against the hourly limit', async () => {
    const server = await startTestServer();
    server.smsGateway.isFailing = true;
    await requestCodeEachMinute(server, 5);
    server.smsGateway.isFailing = false;

    const response = await requestCode(server);

    expect(response.status).toBe(200);
  });
});

describe('verifying a code', () => {
  async function startServerWithCode() {
    const server = await startTestServer();
    await requestCode(server);
    return server;
  }

  it('accepts a code once, also when it is sent concurrently', async () => {
    const server = await startServerWithCode();

    const responses = await Promise.all([
      verifyCode(server),
      verifyCode(server),
      verifyCode(server),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it.each([
    { ageMs: 5 * MINUTE_MS - 1, errorCode: undefined },
    { ageMs: 5 * MINUTE_MS, errorCode: 'CODE_EXPIRED' },
  ])('gives the error $errorCode at an age of $ageMs ms', async ({ ageMs, errorCode }) => {
    const server = await startServerWithCode();
    await server.advanceTime(ageMs);

    const response = await verifyCode(server);

    expect(response.body.error?.code).toBe(errorCode);
  });

  it("refuses another number's code", async () => {
    const server = await startServerWithCode();

    const response = await verifyCode(
      server,
      '+5564999990001',
      server.smsGateway.getLastCode(NEW_PHONE),
    );

    expect(response.body.error.code).toBe('CODE_EXPIRED');
  });

  it('tells how many attempts remain after a wrong code', async () => {
    const server = await startServerWithCode();

    const [response] = await submitWrongCodes(server, 1);

    expect(response?.body.error).toMatchObject({
      code: 'CODE_INCORRECT',
      remainingAttemptCount: 4,
    });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const server = await startServerWithCode();
    await submitWrongCodes(server, 4);

    const response = await verifyCode(server);

    expect(response.status).toBe(200);
  });

  it('locks the number for 10 minutes after five wrong codes', async () => {
    const server = await startServerWithCode();
    await submitWrongCodes(server, 5);

    const response = await verifyCode(server);

    expect(response.body.error).toMatchObject({ code: 'PHONE_LOCKED', retryAfterS: 600 });
  });

  it('compares no more than five of 30 concurrent codes', async () => {
    const server = await startServerWithCode();
    const querySpy = vi.spyOn(server.context.pool, 'query');

    await submitWrongCodes(server, 30);

    const comparisons = querySpy.mock.calls.filter(([sql]) =>
      String(sql).includes('AND code_hash ='),
    );
    expect(comparisons).toHaveLength(5);
  });

  it('keeps the count of wrong codes across a resend', async () => {
    const server = await startServerWithCode();
    await submitWrongCodes(server, 4);
    await advanceRateLimitTime(server, MINUTE_MS);
    await requestCode(server);

    const [response] = await submitWrongCodes(server, 1);

    expect(response?.body.error.code).toBe('PHONE_LOCKED');
  });

  it('sends no code to a locked number', async () => {
    const server = await startServerWithCode();
    await submitWrongCodes(server, 5);
    await advanceRateLimitTime(server, 9 * MINUTE_MS);

    const response = await requestCode(server);

    expect(response.body.error).toMatchObject({ code: 'PHONE_LOCKED', retryAfterS: 60 });
  });

  it('accepts a new code after the lockout', async () => {
    const server = await startServerWithCode();
    await submitWrongCodes(server, 5);
    await advanceRateLimitTime(server, 10 * MINUTE_MS);
    await requestCode(server);

    const response = await verifyCode(server);

    expect(response.status).toBe(200);
  });
});
