import { PAGE_PATHS } from '@pertinho/shared';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';

const SHARE_PATH = `${PAGE_PATHS.sharedRide}/token`;
const ALL_PATHS = [PAGE_PATHS.privacyNotice, PAGE_PATHS.accountDeletion, SHARE_PATH];

async function fetchPage(path: string, environment?: Record<string, string>) {
  const { url } = await startTestServer({ environment });
  const response = await fetch(url + path);
  return { url, headers: Object.fromEntries(response.headers), html: await response.text() };
}

function listAssetPaths(html: string): string[] {
  return html.match(/(?<=")\/[^"]+\.(js|css|svg)(?=")/g) ?? [];
}

it.each(ALL_PATHS)('serves every file that %s refers to', async (path) => {
  const { url, html } = await fetchPage(path);

  const responses = await Promise.all(
    listAssetPaths(html).map((asset) => fetch(url + asset, { method: 'HEAD' })),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

it('serves a script compressed, for browsers to keep', async () => {
  const { url, html } = await fetchPage(SHARE_PATH);
  const scriptPath = listAssetPaths(html).find((path) => path.endsWith('.js'));

  const { headers } = await fetch(url + scriptPath, { headers: { 'Accept-Encoding': 'br' } });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it.each(ALL_PATHS)('allows %s no third party and no inline code', async (path) => {
  const { headers } = await fetchPage(path);

  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['content-security-policy']).not.toMatch(/http|\*|unsafe/);
});

it('keeps a share link out of indexes, caches and referrers', async () => {
  const { headers } = await fetchPage(SHARE_PATH);

  expect(headers).toMatchObject({
    'x-robots-tag': 'noindex',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

it('states the configured retention period in the privacy notice', async () => {
  const { html } = await fetchPage(PAGE_PATHS.privacyNotice, { RETENTION_DAYS: '45' });

  expect(html).toContain('45 dias');
});

it("escapes the company's name", async () => {
  const { html } = await fetchPage(PAGE_PATHS.privacyNotice, { COMPANY_NAME: 'Lima & <Filhos>' });

  expect(html).toContain('Lima &amp; &lt;Filhos&gt;');
});
