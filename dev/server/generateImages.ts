import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const INK = '#111316';
const { values: options } = parseArgs({ options: { accent: { type: 'string', default: '#D3F54A' } } });

/** The track lanes of class-generic.svg on a 1024-point square. `scale` shrinks them about the centre. */
function drawLanes({ color, background, scale }: { color: string; background: string; scale: number }): Buffer {
  const lanes = [300, 190, 80].map(
    (radius) => `<path d="M212 ${512 - radius}H512a${radius} ${radius} 0 0 1 0 ${2 * radius}H212"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <rect width="1024" height="1024" fill="${background}"/>
    <g fill="none" stroke="${color}" stroke-width="62" stroke-linecap="round"
       transform="translate(512 512) scale(${scale}) translate(-512 -512)">${lanes.join('')}</g>
  </svg>`);
}

await mkdir(path.join(ASSET_DIRECTORY, 'artwork'), { recursive: true });
for (const fileName of await readdir(path.join(ASSET_DIRECTORY, 'artwork-sources'))) {
  await sharp(path.join(ASSET_DIRECTORY, 'artwork-sources', fileName), { density: 288 })
    .resize({ width: 1400 })
    .webp({ quality: 92, smartSubsample: true })
    .toFile(path.join(ASSET_DIRECTORY, 'artwork', fileName.replace('.svg', '.webp')));
}

// The App Store rejects an icon with an alpha channel.
await sharp(drawLanes({ color: options.accent, background: INK, scale: 0.95 }))
  .flatten()
  .toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
await sharp(drawLanes({ color: options.accent, background: 'none', scale: 0.62 })).toFile(
  path.join(ASSET_DIRECTORY, 'adaptive-icon.png'),
);
await sharp(drawLanes({ color: '#FFFFFF', background: 'none', scale: 1.3 }))
  .resize(96)
  .toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
