import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  ERASURE_DELAY_DAYS,
  EXTENDED_ERASURE_DELAY_DAYS,
  formatPhone,
  PAGE_PATHS,
} from '@pertinho/shared';
import express, { Router, type RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';
import Mustache from 'mustache';
import type { AppContext } from '../context';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../web/dist', import.meta.url));

const setSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    // MapLibre's stylesheet has inline icons, and it starts its worker from a blob.
    imgSrc: ["'self'", 'data:'],
    workerSrc: ['blob:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function createPageRouter({ config }: AppContext): Router {
  const templateValues = {
    paths: PAGE_PATHS,
    companyName: config.COMPANY_NAME,
    supportPhone: config.SUPPORT_PHONE,
    formattedSupportPhone: formatPhone(config.SUPPORT_PHONE),
    retentionDays: config.RETENTION_DAYS,
    erasureDelayDays: ERASURE_DELAY_DAYS,
    extendedErasureDelayDays: EXTENDED_ERASURE_DELAY_DAYS,
  };
  const router = Router();

  function mountPage(path: string, name: keyof typeof PAGE_PATHS, headers = {}): void {
    const sendPage: RequestHandler = async (_request, response) => {
      const template = await readFile(join(WEB_DIRECTORY, 'pages', `${name}.html`), 'utf8');
      response.set({ 'Cache-Control': 'no-cache', ...headers });
      response.send(Mustache.render(template, templateValues));
    };
    router.get(path, setSecurityPolicy, sendPage);
  }

  mountPage(PAGE_PATHS.privacyNotice, 'privacyNotice');
  mountPage(PAGE_PATHS.accountDeletion, 'accountDeletion');
  mountPage(`${PAGE_PATHS.sharedRide}/:token`, 'sharedRide', {
    'Cache-Control': 'no-store',
    'X-Robots-Tag': 'noindex',
  });
  router.use(
    '/assets',
    express.static(join(WEB_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  return router;
}
