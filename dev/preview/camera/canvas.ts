const DEFAULT_QUALITY = 0.75;

export type Painter = (context: CanvasRenderingContext2D) => void | Promise<void>;

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Resolves to the data URL of what `paint` draws on a white canvas. */
export async function renderJpeg(
  width: number,
  height: number,
  paint: Painter,
  quality = DEFAULT_QUALITY,
): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a 2D context: width=${width}, height=${height}`);
  }
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, width, height);
  await paint(context);
  return canvas.toDataURL('image/jpeg', quality);
}
