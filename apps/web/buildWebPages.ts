import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Writes the pages' templates to `dist/pages`, and the files that they load to `dist/assets`. */
export async function buildWebPages(): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: {
      'pages/sharedRide': 'src/pages/sharedRide.html',
      'pages/privacyNotice': 'src/pages/privacyNotice.html',
      'pages/accountDeletion': 'src/pages/accountDeletion.html',
      'assets/sharedRide': 'src/sharedRide/main.ts',
      'assets/accountDeletion': 'src/accountDeletion/main.ts',
      'assets/styles/sharedRide': 'src/styles/sharedRide.css',
      'assets/styles/document': 'src/styles/document.css',
      'assets/icon': 'src/icon.svg',
    },
    outdir: 'dist',
    assetNames: 'assets/[name]-[hash]',
    chunkNames: 'assets/[name]-[hash]',
    loader: { '.html': 'copy', '.svg': 'copy', '.png': 'file', '.woff': 'file', '.woff2': 'file' },
    publicPath: '/',
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['chrome93', 'safari15.4', 'firefox102'],
  });
}
