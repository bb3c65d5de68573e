import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readlink, rename, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Makes `stagingDirectory` the target of the symlink `<tilesDirectory>/<cityId>`. It keeps the
 * previous target, from which a running server still routes, and removes older ones.
 */
export async function publishTileVersion(
  tilesDirectory: string,
  cityId: string,
  stagingDirectory: string,
): Promise<void> {
  const link = join(tilesDirectory, cityId);
  const previousName = existsSync(link) ? await readlink(link) : undefined;
  for (const name of await readdir(tilesDirectory)) {
    if (name.startsWith(`${cityId}.`) && name !== previousName) {
      await rm(join(tilesDirectory, name), { recursive: true });
    }
  }

  const versionName = `${cityId}.${randomUUID()}`;
  await rename(stagingDirectory, join(tilesDirectory, versionName));
  // rename() replaces the link atomically, whereas symlink() fails if it exists.
  await symlink(versionName, `${link}.next`);
  await rename(`${link}.next`, link);
}
