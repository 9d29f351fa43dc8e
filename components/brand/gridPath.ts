/** SVG path data for the lines of a square grid. */
export function createGridPath(width: number, height: number, cellSize: number): string {
  let path = '';
  for (let x = cellSize; x < width; x += cellSize) path += `M${x} 0V${height}`;
  for (let y = cellSize; y < height; y += cellSize) path += `M0 ${y}H${width}`;
  return path;
}
