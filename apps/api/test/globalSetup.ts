import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { buildWebPages } from '../../web/buildWebPages';
import { migrateDatabase } from '../src/database/migrate';
import { importTestCity } from './testCity';
import { createTemporaryDatabase, dropTemporaryDatabases } from './testDatabases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    tilesDirectory: string;
    cityId: string;
  }
}

/** Builds the web pages, and the migrated database with the test city that each test file copies. */
export default async function prepareTestData(project: TestProject) {
  await buildWebPages();
  const template = await createTemporaryDatabase('pertinho_test');
  const tilesDirectory = await mkdtemp(join(tmpdir(), 'pertinho-tiles-'));
  const removeTestData = async () => {
    await dropTemporaryDatabases(template.name);
    await rm(tilesDirectory, { recursive: true });
  };

  try {
    await migrateDatabase(template.url);
    const pool = new pg.Pool({ connectionString: template.url });
    project.provide('cityId', await importTestCity(pool, tilesDirectory).finally(() => pool.end()));
    project.provide('templateDatabaseName', template.name);
    project.provide('tilesDirectory', tilesDirectory);
    return removeTestData;
  } catch (error) {
    await removeTestData();
    throw error;
  }
}
