import { decodeFramePacket } from './framePacket';

const POSE = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 4, 5, 6, 1];

/** A 2 x 1 depth image with one colour pixel, and intrinsics that refer to 200 x 50 pixels. */
function createPacket(depth: Float32Array | Uint16Array, yCbCr = [128, 128, 128]): ArrayBuffer {
  const header = [0, 1.5, 2, 1, depth.BYTES_PER_ELEMENT, 255, 100, 100, 100, 25, 200, 50, 1, 1];
  return Uint8Array.from([
    ...new Uint8Array(Float64Array.from([...header, ...POSE]).buffer),
    ...new Uint8Array(depth.buffer),
    ...[10, 200],
    ...yCbCr,
  ]).buffer;
}

describe('decodeFramePacket', () => {
  it('reads the tracking state of a packet without a frame', () => {
    expect(decodeFramePacket(Float64Array.of(2).buffer)).toEqual({
      trackingState: 'excessiveMotion',
      frame: null,
    });
  });

  it.each([
    ['float32 metres', Float32Array.of(0, 1.25)],
    ['uint16 millimetres', Uint16Array.of(0, 1250)],
  ])('reads depth in %s', (_, depth) => {
    const frame = decodeFramePacket(createPacket(depth)).frame!;

    expect(frame.depth[1]! * frame.depthUnitM).toBeCloseTo(1.25);
  });

  it('reads the timestamp, pose and confidence', () => {
    expect(decodeFramePacket(createPacket(Uint16Array.of(1, 1))).frame).toMatchObject({
      timestampS: 1.5,
      pose: POSE,
      confidence: Uint8Array.of(10, 200),
      maxConfidence: 255,
    });
  });

  it('scales the intrinsics to the depth image on each axis', () => {
    const frame = decodeFramePacket(createPacket(Uint16Array.of(1, 1))).frame!;

    expect(frame.intrinsics).toEqual({ fx: 1, fy: 2, cx: 1, cy: 0.5 });
  });

  it('converts YCbCr to RGB', () => {
    const frame = decodeFramePacket(createPacket(Uint16Array.of(1, 1), [76, 85, 255])).frame!;

    expect([...frame.color.rgb]).toEqual([254, 0, 0]);
  });

  it('rejects a truncated packet', () => {
    const packet = createPacket(Uint16Array.of(1, 1)).slice(0, -1);

    expect(() => decodeFramePacket(packet)).toThrow('has 248 bytes, expected 249');
  });
});
