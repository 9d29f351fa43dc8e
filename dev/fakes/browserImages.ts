import type { ImageResizerAdapter, ResizedImage } from '@/device/images/types';

export async function renderJpeg(
  size: { width: number; height: number },
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<ResizedImage> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for width=${size.width}, height=${size.height}`);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), ...size };
}

export const browserImageResizer: ImageResizerAdapter = {
  async resizeImage(uri, { maxEdge, quality }) {
    const response = await fetch(uri);
    const image = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    return renderJpeg({ width, height }, quality, (context) =>
      context.drawImage(image, 0, 0, width, height),
    );
  },
};
