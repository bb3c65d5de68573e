import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const WEB_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** Writes `dist/assets`, and returns the URL of each entry point by its source path. */
async function bundleAssets(): Promise<Map<string, string>> {
  const { metafile } = await build({
    absWorkingDir: WEB_DIRECTORY,
    entryPoints: [
      'src/sharedRide/main.ts',
      'src/accountDeletion/main.ts',
      'src/styles/sharedRide.css',
      'src/styles/document.css',
      'src/icon.svg',
    ],
    outdir: 'dist/assets',
    publicPath: '/assets',
    // The server lets browsers cache assets for a year, so every name must have a hash.
    entryNames: '[name]-[hash]',
    loader: { '.svg': 'copy', '.png': 'file', '.woff': 'file', '.woff2': 'file' },
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['chrome93', 'safari15.4', 'firefox102'],
  });
  return new Map(
    Object.entries(metafile.outputs).flatMap(([outputFile, { entryPoint }]) =>
      entryPoint ? [[entryPoint, `/assets/${basename(outputFile)}`]] : [],
    ),
  );
}

/** Bundles the assets, and writes the pages' templates to `dist/pages` with the assets' URLs. */
export async function buildWebPages(): Promise<void> {
  const urlsByEntryPoint = await bundleAssets();
  const sourceDirectory = join(WEB_DIRECTORY, 'src/pages');
  const outputDirectory = join(WEB_DIRECTORY, 'dist/pages');
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(sourceDirectory)) {
    let html = await readFile(join(sourceDirectory, fileName), 'utf8');
    for (const [entryPoint, url] of urlsByEntryPoint) html = html.replace(`/${entryPoint}`, url);
    await writeFile(join(outputDirectory, fileName), html);
  }
}
