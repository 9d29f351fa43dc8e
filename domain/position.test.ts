import { isLowAccuracy, toRecordedPosition } from './position';

const FIX = { lat: 52.6, lon: 9.6, accuracyM: 4, timestamp: 1_000_000 };

it('records a fresh fix', () => {
  const position = toRecordedPosition(FIX, FIX.timestamp + 29_000);

  expect(position).toEqual({ lat: 52.6, lon: 9.6, accuracyM: 4 });
});

it('records nothing for a fix that is 30 seconds old', () => {
  const position = toRecordedPosition(FIX, FIX.timestamp + 30_000);

  expect(position).toEqual({ lat: null, lon: null, accuracyM: null });
});

it.each([
  [50, false],
  [50.1, true],
  [null, false],
])('flags an accuracy of %p: %p', (accuracyM, expected) => {
  expect(isLowAccuracy(accuracyM)).toBe(expected);
});
