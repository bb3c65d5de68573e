import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { smsGatewayConfigSchema } from '../config/smsGatewayConfig';
import { createHttpSmsGateway } from './httpSmsGateway';

const PHONE = '+5564999990000';
const TEXT = 'Código "123456" & {phone}\n$&';

async function startGatewayServer(sendResponse = (response) => response.writeHead(202).end()) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    requests.push({
      method: request.method,
      query,
      headers: request.headers,
      body: await readText(request),
    });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

function createKannelGateway(url, timeoutMs) {
  const SMS_URL = `${url}/cgi-bin/sendsms?username=app&password=secret&to={phone}&text={text}`;
  return createHttpSmsGateway(smsGatewayConfigSchema.parse({ SMS_URL }), timeoutMs);
}

function createPostGateway(url, headers, body) {
  const variables = { SMS_URL: url, SMS_HEADERS: JSON.stringify(headers), SMS_BODY: body };
  return createHttpSmsGateway(smsGatewayConfigSchema.parse(variables));
}

describe('createHttpSmsGateway', () => {
  it('escapes the values in a query string', async () => {
    const { url, requests } = await startGatewayServer();

    await createKannelGateway(url).send(PHONE, TEXT);

    expect(requests).toMatchObject([{ method: 'GET', query: { to: PHONE, text: TEXT } }]);
  });

  it('escapes the values in a JSON body', async () => {
    const { url, requests } = await startGatewayServer();
    const headers = { 'Content-Type': 'application/json' };

    await createPostGateway(url, headers, '{"to":"{phoneDigits}","text":"{text}"}').send(
      PHONE,
      TEXT,
    );

    expect(JSON.parse(requests[0].body)).toEqual({ to: '5564999990000', text: TEXT });
  });

  it('escapes the values in a form body', async () => {
    const { url, requests } = await startGatewayServer();
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };

    await createPostGateway(url, headers, 'to={phone}&text={text}').send(PHONE, TEXT);

    expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
      to: PHONE,
      text: TEXT,
    });
  });

  it('sends the configured headers', async () => {
    const { url, requests } = await startGatewayServer();
    const headers = { 'Content-Type': 'application/json', Authorization: 'Bearer key' };

    await createPostGateway(url, headers, '["{phone}","{text}"]').send(PHONE, TEXT);

    expect(requests[0].headers.authorization).toBe('Bearer key');
  });

  it('reports a refusal by its status alone', async () => {
    const { url } = await startGatewayServer((response) => response.writeHead(403).end('secret'));

    const sending = createKannelGateway(url).send(PHONE, TEXT);

    await expect(sending).rejects.toEqual(new Error('SMS_URL answered with status 403'));
  });

  it('times out when the gateway does not answer', async () => {
    const { url } = await startGatewayServer(() => {});

    const sending = createKannelGateway(url, 50).send(PHONE, TEXT);

    await expect(sending).rejects.toEqual(new Error('The request to SMS_URL failed: TimeoutError'));
  });
});
