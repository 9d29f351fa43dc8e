export type DecimalResult =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'invalid' }
  /** `whole` and `decimal` are unambiguous spellings of the two readings. */
  | { kind: 'ambiguous'; whole: string; decimal: string };

const MAX_LENGTH = 32;
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Accepts a decimal comma or point in any language. `1,500` is 1500 or 1.5, so it is ambiguous. */
export function parseDecimal(input: string): DecimalResult {
  const text = input.trim().replace(/^\+/, '').replace(/^−/, '-');
  if (input.trim() === '') return { kind: 'empty' };
  if (text.length > MAX_LENGTH) return { kind: 'invalid' };

  if (AMBIGUOUS_PATTERN.test(text)) {
    const decimal = text.endsWith('0') ? text.replace(/[.,]?0{1,3}$/, '') : `${text}0`;
    return { kind: 'ambiguous', whole: text.replace(/[.,]/, ''), decimal };
  }
  if (PLAIN_PATTERN.test(text)) {
    return { kind: 'number', value: Number(text.replace(',', '.')) };
  }

  const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  if (integerPart === undefined) return { kind: 'invalid' };
  return { kind: 'number', value: Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}`) };
}
