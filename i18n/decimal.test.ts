import { parseDecimal } from './decimal';
import { getFormatter } from './format';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 310,25 ', 310.25],
  ['0,125', 0.125],
  ['1240,500', 1240.5],
  [',5', 0.5],
  ['12.', 12],
  ['-3', -3],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234', 1234],
  ['1’234.5', 1234.5],
  ['1.234.567', 1234567],
])('reads %p as %p', (text, value) => {
  expect(parseDecimal(text)).toEqual({ kind: 'number', value });
});

test.each([
  ['1,500', '1500', '1,5'],
  ['10.000', '10000', '10'],
  ['1.234', '1234', '1.2340'],
])('offers both readings of the ambiguous %p', (text, whole, decimal) => {
  expect(parseDecimal(text)).toEqual({ kind: 'ambiguous', whole, decimal });
});

test.each(['abc', '1,2,3', '1e5', 'NaN', '-', '12 5', '1.234.56', '9'.repeat(400)])(
  'rejects %p',
  (text) => {
    expect(parseDecimal(text)).toEqual({ kind: 'invalid' });
  },
);

test('treats whitespace as empty', () => {
  expect(parseDecimal('  ')).toEqual({ kind: 'empty' });
});

test('reads the initial text of a number field without ambiguity', () => {
  const text = getFormatter('de').formatDecimalInput(1.234);

  expect(parseDecimal(text)).toEqual({ kind: 'number', value: 1.23 });
});
