import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase, dropTemporaryDatabases } from '@pertinho/api/test/testDatabases';
import { buildWebPages } from '@pertinho/web/buildWebPages';
import express from 'express';
import { seedCity } from '../../dev/seed/citySeed';

/** What the set-up hands to each test, as JSON in the variable E2E_ENVIRONMENT. */
export interface E2eEnvironment {
  previewUrl: string;
  templateDatabaseName: string;
  tilesDirectory: string;
  cityId: string;
}

async function servePreviewExport(outputDirectory: string): Promise<string> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: 'dev/preview' },
  );
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** PREVIEW_URL selects a running preview, such as that of `npm run dev`, and skips the export. */
export default async function prepareEnvironment() {
  await buildWebPages();
  const template = await createTemporaryDatabase('pertinho_e2e');
  const workDirectory = await mkdtemp(join(tmpdir(), 'pertinho-e2e-'));
  const tilesDirectory = join(workDirectory, 'tiles');
  const environment: E2eEnvironment = {
    previewUrl:
      process.env.PREVIEW_URL || (await servePreviewExport(join(workDirectory, 'preview'))),
    cityId: await seedCity(template.url, tilesDirectory),
    templateDatabaseName: template.name,
    tilesDirectory,
  };
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);

  return async () => {
    await dropTemporaryDatabases(template.name);
    await rm(workDirectory, { recursive: true });
  };
}
