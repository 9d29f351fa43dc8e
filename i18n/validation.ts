import { z } from 'zod';

import { countCodePoints, normalizeText } from '@/domain/text';

import { i18n, resolveLanguage } from '.';
import { parseDecimal } from './decimal';
import { getFormatter } from './format';

function formatLimit(limit: number | bigint): string {
  return getFormatter(resolveLanguage(i18n.language)).formatNumber(Number(limit), 2);
}

/** A zod error map. A message set on the schema itself takes precedence. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return i18n.t('validation.tooShort', { count: Number(issue.minimum) });
      }
      return i18n.t(issue.inclusive ? 'validation.atLeast' : 'validation.greaterThan', {
        limit: formatLimit(issue.minimum),
      });
    case 'too_big':
      if (issue.origin === 'string') {
        return i18n.t('validation.tooLong', { count: Number(issue.maximum) });
      }
      return i18n.t(issue.inclusive ? 'validation.atMost' : 'validation.lessThan', {
        limit: formatLimit(issue.maximum),
      });
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      return i18n.t(issue.expected === 'int' ? 'validation.integer' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}

/** Parses a number field's text and checks it with `valueSchema`. Empty text becomes null. */
export function createDecimalSchema<Output extends number | null>(
  valueSchema: z.ZodType<Output, number | null>,
) {
  return z
    .string()
    .transform((text, context) => {
      const result = parseDecimal(text);
      if (result.kind === 'number') return result.value;
      if (result.kind === 'empty') return null;
      const message =
        result.kind === 'ambiguous'
          ? i18n.t('validation.ambiguousNumber', { text: text.trim(), ...result })
          : i18n.t('validation.number');
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(valueSchema);
}

/** Normalizes text as it is stored and measures its length as the server does. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}) {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < minLength)
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength, input: text });
      if (length > maxLength)
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength, input: text });
    });
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
