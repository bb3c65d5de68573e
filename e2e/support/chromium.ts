import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}
