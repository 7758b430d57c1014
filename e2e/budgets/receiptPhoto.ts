import type { Page } from '@playwright/test';

/** Runs in the page. Returns a base64 JPEG. */
function drawReceiptPhoto(): string {
  const [width, height, rowCount, noiseAmplitude] = [3000, 4000, 50, 24];
  const names = ['BREAKFAST MEAL 25KG', 'COOKING OIL 750ML', 'KAPENTA 500G', 'WHITE SUGAR 2KG'];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;

  context.fillStyle = '#8A6240';
  context.fillRect(0, 0, width, height);
  context.rotate(0.02);
  context.fillStyle = '#E9E6DD';
  context.fillRect(950, 100, 1200, 3700);
  Object.assign(context, { fillStyle: '#4A4A52', font: '44px monospace' });
  for (let index = 0; index < rowCount; index++) {
    const price = (8.35 * (index + 1)).toFixed(2);
    const row = String(names[index % names.length]).padEnd(32) + price.padStart(8);
    context.fillText(row, 1020, 300 + index * 68);
  }

  // Sensor noise accounts for most of a real photo's size.
  const pixels = context.getImageData(0, 0, width, height);
  const { data } = pixels;
  for (let index = 0; index < data.length; index++) {
    const isAlphaChannel = index % 4 === 3;
    if (!isAlphaChannel) {
      data[index] = Number(data[index]) + (Math.random() - 0.5) * noiseAmplitude;
    }
  }
  context.putImageData(pixels, 0, 0);
  return String(canvas.toDataURL('image/jpeg', 0.92).split(',')[1]);
}

/** Resolves to a 12-megapixel JPEG of a till receipt with 50 rows. */
export async function renderReceiptPhoto(page: Page): Promise<Buffer> {
  return Buffer.from(await page.evaluate(drawReceiptPhoto), 'base64');
}
