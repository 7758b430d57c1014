import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import store from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import greens from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import onion from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import basket from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';

import type { LocalImage } from '@/services';

import type { SampleName } from '../PreviewHandle';
import { loadImage, renderJpeg } from './canvas';
import { NRC_BACK, NRC_FRONT, RECEIPT, SELFIE } from './sampleArtwork';

const WIDTH = 900;
const HEIGHT = 1200;

type Placement = [source: LocalImage, centerX: number, centerY: number, size: number];

function renderArtwork(fragment: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${fragment}</svg>`;
  return renderJpeg(WIDTH, HEIGHT, async context =>
    context.drawImage(await loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`), 0, 0),
  );
}

function renderObjects(background: string, placements: Placement[]): Promise<string> {
  return renderJpeg(WIDTH, WIDTH, async context => {
    context.fillStyle = background;
    context.fillRect(0, 0, WIDTH, WIDTH);
    Object.assign(context, { shadowColor: '#0F172A33', shadowBlur: 30, shadowOffsetY: 18 });
    for (const [source, centerX, centerY, size] of placements) {
      const image = await loadImage(source.uri);
      context.drawImage(image, centerX - size / 2, centerY - size / 2, size, size);
    }
  });
}

const RENDERERS: Record<SampleName, () => Promise<string>> = {
  receipt: () => renderArtwork(RECEIPT),
  nrcFront: () => renderArtwork(NRC_FRONT),
  nrcBack: () => renderArtwork(NRC_BACK),
  selfie: () => renderArtwork(SELFIE),
  goods: () =>
    renderObjects('#F3E7D3', [
      [greens, 350, 340, 270],
      [bread, 560, 360, 250],
      [basket, 450, 420, 480],
      [tomato, 280, 650, 190],
      [onion, 450, 680, 180],
      [egg, 610, 660, 160],
    ]),
  tomatoes: () =>
    renderObjects('#FEF2F2', [
      [tomato, 320, 400, 320],
      [tomato, 590, 410, 300],
      [tomato, 450, 540, 360],
    ]),
  bread: () => renderObjects('#FFFBEB', [[bread, 450, 450, 520]]),
  fish: () => renderObjects('#EFF6FF', [[fish, 450, 450, 520]]),
  storefront: () => renderObjects('#F0FDF4', [[store, 450, 450, 520]]),
};

export const SAMPLE_NAMES = Object.keys(RENDERERS) as SampleName[];

export async function renderSample(name: SampleName): Promise<LocalImage> {
  return { uri: await RENDERERS[name]() };
}
