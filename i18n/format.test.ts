import { getFormatter } from './format';

const english = getFormatter('en');
const german = getFormatter('de');
const NOW = new Date(2027, 0, 11, 12, 0);

test('formats a length with the separators of the language', () => {
  expect([english.formatLength(186.44), german.formatLength(1240.4)]).toEqual([
    '186.4\u00A0m',
    '1.240\u00A0m',
  ]);
});

test('switches a compact length to kilometres where metres would round to 1,000', () => {
  expect(english.formatCompactLength(999.6)).toBe('1\u00A0km');
});

test('formats a large area in hectares', () => {
  expect(german.formatArea(23_500)).toBe('2,35\u00A0ha');
});

test.each([
  [0, '0\u00A0B'],
  [1536, '1.5\u00A0KB'],
  [200 * 1024 ** 2, '200\u00A0MB'],
])('formats %d bytes', (byteCount, expected) => {
  expect(english.formatBytes(byteCount)).toBe(expected);
});

test('does not round unfinished work up to 100%', () => {
  expect(english.formatPercent(99.7)).toBe('99%');
});

test('shows the year only for a date outside the current year', () => {
  expect(['2027-09-30', '2028-09-30'].map((date) => english.formatShortDate(date, NOW))).toEqual([
    '30 Sep',
    '30 Sep 2028',
  ]);
});

test.each([
  [new Date(2027, 0, 11, 12, 3), 'gerade eben'],
  [new Date(2027, 0, 11, 11, 55), 'vor 5 Min.'],
  [new Date(2027, 0, 10, 9, 14), 'gestern, 09:14'],
  [new Date(2027, 0, 8, 9, 14), 'Freitag, 09:14'],
])('formats %s relative to now', (date, expected) => {
  expect(german.formatRelativeTime(date, NOW)).toBe(expected);
});
