export interface ResizedImage {
  /** Temporary upright JPEG without EXIF data; store it with `files.importFile`. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizerAdapter {
  /** Never enlarges. `quality` is the JPEG quality from 0 to 1. */
  resizeImage(uri: string, options: { maxEdge: number; quality: number }): Promise<ResizedImage>;
}
