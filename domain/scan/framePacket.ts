import type { DepthReading, TrackingState } from './depthFrame';

/**
 * The binary format that modules/depth-capture returns, all little-endian:
 *
 * 1. A header of float64 values, indexed by `HEADER`. Without a frame, only the first is present.
 * 2. Depth: float32 metres or uint16 millimetres, told apart by `depthBytesPerPixel`.
 * 3. Confidence: one byte per depth pixel.
 * 4. Colour: full-range Y, Cb and Cr bytes per colour pixel.
 */
const HEADER = {
  trackingState: 0,
  timestampS: 1,
  width: 2,
  height: 3,
  depthBytesPerPixel: 4,
  maxConfidence: 5,
  fx: 6,
  fy: 7,
  cx: 8,
  cy: 9,
  referenceWidth: 10,
  referenceHeight: 11,
  colorWidth: 12,
  colorHeight: 13,
  pose: 14,
} as const;
const HEADER_VALUE_COUNT = HEADER.pose + 16;
const HEADER_BYTE_COUNT = HEADER_VALUE_COUNT * Float64Array.BYTES_PER_ELEMENT;

/** Indexed by the native tracking code. */
const TRACKING_STATES: TrackingState[] = [
  'normal',
  'initializing',
  'excessiveMotion',
  'insufficientFeatures',
  'unavailable',
];

function convertYCbCrToRgb(source: Uint8Array): Uint8Array {
  const rgb = new Uint8ClampedArray(source.length);
  for (let offset = 0; offset < source.length; offset += 3) {
    const luma = source[offset]!;
    const blueChroma = source[offset + 1]! - 128;
    const redChroma = source[offset + 2]! - 128;
    rgb[offset] = luma + 1.402 * redChroma;
    rgb[offset + 1] = luma - 0.344136 * blueChroma - 0.714136 * redChroma;
    rgb[offset + 2] = luma + 1.772 * blueChroma;
  }
  return new Uint8Array(rgb.buffer);
}

export function decodeFramePacket(packet: ArrayBuffer): DepthReading {
  const view = new DataView(packet);
  const readHeader = (field: keyof typeof HEADER) => view.getFloat64(HEADER[field] * 8, true);
  const trackingState = TRACKING_STATES[readHeader('trackingState')] ?? 'unavailable';
  if (packet.byteLength < HEADER_BYTE_COUNT) return { trackingState, frame: null };

  const width = readHeader('width');
  const height = readHeader('height');
  const colorWidth = readHeader('colorWidth');
  const colorHeight = readHeader('colorHeight');
  const pixelCount = width * height;
  const confidenceOffset = HEADER_BYTE_COUNT + pixelCount * readHeader('depthBytesPerPixel');
  const colorOffset = confidenceOffset + pixelCount;
  const expectedByteCount = colorOffset + colorWidth * colorHeight * 3;
  if (packet.byteLength !== expectedByteCount) {
    throw new Error(`Frame packet has ${packet.byteLength} bytes, expected ${expectedByteCount}.`);
  }

  const isFloatDepth = readHeader('depthBytesPerPixel') === Float32Array.BYTES_PER_ELEMENT;
  const horizontalScale = width / readHeader('referenceWidth');
  const verticalScale = height / readHeader('referenceHeight');
  return {
    trackingState,
    frame: {
      timestampS: readHeader('timestampS'),
      width,
      height,
      depth: isFloatDepth
        ? new Float32Array(packet, HEADER_BYTE_COUNT, pixelCount)
        : new Uint16Array(packet, HEADER_BYTE_COUNT, pixelCount),
      depthUnitM: isFloatDepth ? 1 : 0.001,
      confidence: new Uint8Array(packet, confidenceOffset, pixelCount),
      maxConfidence: readHeader('maxConfidence'),
      intrinsics: {
        fx: readHeader('fx') * horizontalScale,
        fy: readHeader('fy') * verticalScale,
        cx: readHeader('cx') * horizontalScale,
        cy: readHeader('cy') * verticalScale,
      },
      pose: Array.from(new Float64Array(packet, HEADER.pose * 8, 16)),
      color: {
        width: colorWidth,
        height: colorHeight,
        rgb: convertYCbCrToRgb(new Uint8Array(packet, colorOffset)),
      },
    },
  };
}
