import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizerAdapter } from './types';

export const phoneImageResizer: ImageResizerAdapter = {
  async resizeImage(uri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
    try {
      const image = await context.renderAsync();
      return await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => image.release());
    } finally {
      // Native bitmaps are large, and the garbage collector frees them too late in a long series.
      context.release();
    }
  },
};
