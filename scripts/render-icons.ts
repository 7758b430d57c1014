// Renders the raster icons: map markers, the Android 7 launcher icon, and the iOS icon and logo.
// Usage: npx tsx scripts/render-icons.ts
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';
import { MAP_COLORS } from '../src/services/device/map/mapColors';

/** From Lucide (ISC licence), on a 24 by 24 grid. */
const GLYPHS = {
  bag: 'M16 10a4 4 0 0 1-8 0M3.103 6.034h17.794M3.4 5.467a2 2 0 0 0-.4 1.2V20a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2V6.667a2 2 0 0 0-.4-1.2l-2-2.667A2 2 0 0 0 17 2H7a2 2 0 0 0-1.6.8z',
  bike: 'M15 17.5a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M2 17.5a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M14 5a1 1 0 1 0 2 0 1 1 0 1 0-2 0M12 17.5V14l-3-3 4-3 2 3h2',
  house:
    'M15 21v-8a1 1 0 0 0-1-1h-4a1 1 0 0 0-1 1v8M3 10a2 2 0 0 1 .709-1.528l7-6a2 2 0 0 1 2.582 0l7 6A2 2 0 0 1 21 10v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z',
  store:
    'M15 21v-5a1 1 0 0 0-1-1h-4a1 1 0 0 0-1 1v5M17.774 10.31a1.12 1.12 0 0 0-1.549 0 2.5 2.5 0 0 1-3.451 0 1.12 1.12 0 0 0-1.548 0 2.5 2.5 0 0 1-3.452 0 1.12 1.12 0 0 0-1.549 0 2.5 2.5 0 0 1-3.77-3.248l2.889-4.184A2 2 0 0 1 7 2h10a2 2 0 0 1 1.653.873l2.895 4.192a2.5 2.5 0 0 1-3.774 3.244M4 10.95V19a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-8.05',
};

const MARKER_SIZE = 64;
const SCALES_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };
const IOS_ASSETS = 'ios/Tumako/Images.xcassets';

interface Icon {
  path: string;
  sizePixels: number;
  /** SVG elements on a 64 by 64 canvas whose origin is its centre. */
  content: string;
}

function drawGlyph(pathData: string, size: number, color: string): string {
  return `<path d="${pathData}" transform="scale(${size / 24}) translate(-12 -12)" fill="none"
    stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawLogo(cornerRadius: number): string {
  return `<linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="#254AB0"/><stop offset="1" stop-color="#172E6E"/>
    </linearGradient>
    <rect x="-32" y="-32" width="64" height="64" rx="${cornerRadius}" fill="url(#brand)"/>
    ${drawGlyph(GLYPHS.bag, 37, '#FFFFFF')}`;
}

function listMarkerIcons(): Icon[] {
  return Object.entries(MAP_COLORS).flatMap(([colorScheme, colors]) => {
    const drawStaticMarker = (pathData: string, fill: string): string =>
      `<circle r="17.5" fill="${fill}" stroke="${colors.onMarker}" stroke-width="3"/>
      ${drawGlyph(pathData, 17, colors.onMarker)}`;
    const markers = {
      agent: `<circle r="32" fill="#60A5FA4D"/><circle r="22" fill="${colors.accent}"/>
        ${drawGlyph(GLYPHS.bike, 24, colors.onMarker)}`,
      destination: drawStaticMarker(GLYPHS.house, colors.destination),
      store: drawStaticMarker(GLYPHS.store, colors.store),
    };
    return Object.entries(markers).flatMap(([kind, content]) =>
      Object.entries(SCALES_BY_SUFFIX).map(([suffix, scale]) => ({
        path: `src/services/device/map/markers/${kind}-${colorScheme}${suffix}.png`,
        sizePixels: MARKER_SIZE * scale,
        content,
      })),
    );
  });
}

async function renderIcons(icons: Icon[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, sizePixels, content } of icons) {
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(
      `<svg viewBox="-32 -32 64 64" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

renderIcons([
  ...listMarkerIcons(),
  {
    path: 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png',
    sizePixels: 192,
    content: drawLogo(18),
  },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, sizePixels: 1024, content: drawLogo(0) },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`,
    sizePixels: 336,
    content: drawGlyph(GLYPHS.bag, 64, '#FFFFFF'),
  },
]);
