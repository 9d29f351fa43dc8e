export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` translate the image's centre from the viewport's centre. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 8;

export function getContainedSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Limits the translation so that no edge of `content` moves into the viewport. */
export function clampZoom({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max((content.width * scale - viewport.width) / 2, 0);
  const maxY = Math.max((content.height * scale - viewport.height) / 2, 0);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Scales by `factor` while the image point under `focus`, in viewport coordinates, stays fixed. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
