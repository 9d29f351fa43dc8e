import { createRandom } from '@/dev/town/random';

const STONE_COUNT = 2600;

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Draws an open trench with an orange duct, in perspective. `seed` varies the bend and gravel. */
export function drawTrench(context: Context, width: number, height: number, seed: number): void {
  const random = createRandom(seed);
  const vanishingX = width * (0.42 + random() * 0.16);

  /** `side` runs from -1 to 1 across the bottom edge; `depth` from 0 (far) to 1 (near). */
  function project(side: number, depth: number): [number, number] {
    const centerX = vanishingX + (width / 2 - vanishingX) * depth;
    return [centerX + (side * width * (0.22 + 0.78 * depth)) / 2, height * depth];
  }

  function fillStrip(left: number, right: number, color: string): void {
    context.beginPath();
    context.moveTo(...project(left, 0));
    context.lineTo(...project(right, 0));
    context.lineTo(...project(right, 1));
    context.lineTo(...project(left, 1));
    context.fillStyle = color;
    context.fill();
  }

  context.fillStyle = '#9AA0A6';
  context.fillRect(0, 0, width, height);
  fillStrip(-0.95, 0.95, '#6E7378');
  fillStrip(-0.86, 0.86, '#8D6B48');
  fillStrip(0.42, 0.86, '#7A5A3B');
  fillStrip(-0.42, 0.42, '#54402C');

  for (let index = 0; index < STONE_COUNT; index += 1) {
    const depth = random();
    context.beginPath();
    const radius = (width / 420) * (0.4 + depth) * (0.5 + random() * 1.6);
    context.arc(random() * width, height * depth, radius, 0, 2 * Math.PI);
    context.fillStyle = random() < 0.5 ? 'rgba(255,255,255,0.13)' : 'rgba(0,0,0,0.14)';
    context.fill();
  }

  const bend = (random() - 0.5) * 0.5;
  for (const [color, halfWidth] of [
    ['#C9540A', 0.085],
    ['#FF7A1A', 0.06],
  ] as const) {
    context.beginPath();
    context.moveTo(...project(-halfWidth, 0));
    context.quadraticCurveTo(...project(bend - halfWidth, 0.5), ...project(-halfWidth, 1));
    context.lineTo(...project(halfWidth, 1));
    context.quadraticCurveTo(...project(bend + halfWidth, 0.5), ...project(halfWidth, 0));
    context.fillStyle = color;
    context.fill();
  }
}
