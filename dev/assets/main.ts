import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SPRITE_NAMES, SPRITE_SIZE_PX } from '@pertinho/shared';
import sharp from 'sharp';
import { APP_ICONS } from './appIcons';
import { SPRITE_SVGS } from './vehicleSprites';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

async function writePng(svg: string, sizePx: number, relativePath: string): Promise<void> {
  const outputFile = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(Buffer.from(svg))
    .resize(sizePx, sizePx)
    .png({ compressionLevel: 9 })
    .toFile(outputFile);
  console.log(`Wrote ${relativePath}`);
}

for (const name of SPRITE_NAMES) {
  await writePng(SPRITE_SVGS[name], SPRITE_SIZE_PX, `packages/shared/assets/${name}.png`);
}
for (const { name, svg, sizePx } of APP_ICONS) {
  await writePng(svg, sizePx, `apps/mobile/assets/${name}.png`);
}
