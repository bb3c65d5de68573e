import { createRequire } from 'node:module';
import { createTemporaryDatabase } from '@pertinho/api/test/testDatabases';
import type * as Translations from '@pertinho/mobile/src/translations';
import type { Address, Position } from '@pertinho/shared';
import { expect, test as baseTest, type BrowserContext } from '@playwright/test';
import { startDevServer, type DevServer } from '../../dev/devServer';
import { seedApprovedDriver, seedOperator, seedUser } from '../../dev/seed/accountSeed';
import type { ApiSession } from '../../dev/seed/apiSession';
import { listLandmarks } from '../../dev/seed/landmarks';
import type { RideScript } from '../../dev/seed/scriptedRide';
import { AppPage } from './appPage';
import type { E2eEnvironment } from './globalSetup';

// Playwright compiles the app's workspace to CommonJS, whose named exports Node cannot import.
const { i18n }: typeof Translations = createRequire(import.meta.url)(
  '@pertinho/mobile/src/translations',
);

interface Fixtures {
  /** Returns the app's text for a key, in the language of the Playwright project. */
  t: typeof i18n.t;
  /** The real server, on this test's own copy of a database with the demo city and no accounts. */
  server: DevServer;
  passenger: ApiSession;
  /** Approved and offline. */
  driver: ApiSession;
  operator: ApiSession;
  landmarks: Record<'square' | 'market' | 'hospital' | 'busStation', Address>;
  /** `passenger` and `driver`, from the square to the bus station. */
  rideScript: RideScript;
  /** Opens the app in a browser context of its own, signed out unless `session` is given. */
  openApp(session?: ApiSession, position?: Position): Promise<AppPage>;
}

function getEnvironment(): E2eEnvironment {
  return JSON.parse(process.env.E2E_ENVIRONMENT ?? '');
}

export const test = baseTest.extend<Fixtures>({
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale ?? 'en')),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async server({}, provide) {
    const { templateDatabaseName, tilesDirectory, cityId } = getEnvironment();
    const database = await createTemporaryDatabase(templateDatabaseName, templateDatabaseName);
    const server = await startDevServer({
      cityId,
      environment: {
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: 8,
        TILES_DIRECTORY: tilesDirectory,
        PORT: 0,
        PUBLIC_URL: 'http://127.0.0.1',
      },
    });
    // The port is known only once the server listens.
    server.context.config.PUBLIC_URL = server.url;
    await provide(server);
    await server.stop();
  },

  operator: async ({ server }, provide) => provide(await seedOperator(server)),
  passenger: async ({ server }, provide) => provide(await seedUser(server, 'passenger')),
  driver: async ({ server, operator }, provide) =>
    provide(await seedApprovedDriver(server, operator)),

  async landmarks({ server }, provide) {
    const landmarks = await listLandmarks(server);
    function getLandmark(label: string): Address {
      const landmark = landmarks.find((candidate) => candidate.label.startsWith(label));
      if (!landmark) throw new Error(`The demo city has no landmark with the label "${label}"`);
      return landmark;
    }
    await provide({
      square: getLandmark('Praça da Matriz'),
      market: getLandmark('Mercado Municipal'),
      hospital: getLandmark('Hospital Municipal'),
      busStation: getLandmark('Rodoviária'),
    });
  },

  rideScript: ({ passenger, driver, landmarks }, provide) =>
    provide({ passenger, driver, pickup: landmarks.square, destination: landmarks.busStation }),

  async openApp({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (session, { lat, lng } = server.city.center) => {
      const previewUrl = new URL(getEnvironment().previewUrl);
      previewUrl.search = `api=${server.url}&lat=${lat}&lng=${lng}`;
      const context = await browser.newContext();
      contexts.push(context);
      // A running Metro would reload the page on each saved file.
      if (process.env.PREVIEW_URL)
        await context.routeWebSocket(
          (url) => url.host === previewUrl.host,
          () => {},
        );
      if (session) {
        await context.addInitScript(
          (tokens) => void (sessionStorage['pertinho.tokens'] ??= tokens),
          JSON.stringify(session.tokens),
        );
      }
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(previewUrl.href);
      return new AppPage(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
