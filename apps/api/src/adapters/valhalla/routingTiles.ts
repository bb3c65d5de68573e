import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createValhallaConfig } from './valhallaConfig';

const runProgram = promisify(execFile);

/** Builds the routing graph of the OpenStreetMap extract `pbfFile` in `outputDirectory`. */
export async function buildRoutingTiles(pbfFile: string, outputDirectory: string): Promise<void> {
  const packageDirectory = dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  );
  const program = join(packageDirectory, process.platform, process.arch, 'valhalla_build_tiles');
  const config = JSON.stringify(createValhallaConfig(resolve(outputDirectory)));
  await mkdir(outputDirectory, { recursive: true });
  try {
    await runProgram(program, ['--inline-config', config, resolve(pbfFile)]);
  } catch (error) {
    const { stderr, code, signal } = error as { stderr?: string; code?: unknown; signal?: string };
    const reason = stderr?.trim() || `exit status ${String(code ?? signal)}`;
    throw new Error(`valhalla_build_tiles failed on ${pbfFile}: ${reason}`, { cause: error });
  }
}
